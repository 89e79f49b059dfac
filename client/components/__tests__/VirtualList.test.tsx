import { render, screen } from "@testing-library/react-native";
import { Text } from "react-native";

import { VirtualList } from "@/components/VirtualList";

jest.unmock("@/hooks/useAfterPaint");

it("does not report its end while only the header is mounted", async () => {
  const onEndReached = jest.fn();

  render(
    <VirtualList
      data={Array.from({ length: 100 }, (_, index) => `Row ${index}`)}
      renderItem={({ item }) => <Text>{item}</Text>}
      ListHeaderComponent={<Text>Header</Text>}
      onEndReached={onEndReached}
    />,
  );
  await screen.findByText("Row 0");

  expect(onEndReached).not.toHaveBeenCalled();
});
