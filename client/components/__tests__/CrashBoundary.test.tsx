import { render, screen } from "@testing-library/react-native";
import { Text } from "react-native";

import { pressButton } from "@test/interactions";

import { CrashBoundary } from "../CrashBoundary";

it("mounts its children again after an error", async () => {
  jest.spyOn(console, "error").mockImplementation();
  const Child = jest.fn(() => {
    throw new Error("Render failed");
  });
  render(
    <CrashBoundary>
      <Child />
    </CrashBoundary>,
  );
  Child.mockImplementation(() => <Text>Recovered</Text>);

  await pressButton("Try again");

  expect(screen.getByText("Recovered")).toBeOnTheScreen();
});
