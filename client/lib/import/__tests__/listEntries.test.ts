import { previewCard } from "@test/importFile";

it.each([
  ["• Trocar 5 mm x3", "Trocar 5 mm", 3],
  ["- 0 Vicryl CT-1 × 2", "0 Vicryl CT-1", 2],
  ["Gauze 4 x 4", "Gauze 4 x 4", 1],
  ["Gauze 4x4", "Gauze 4x4", 1],
])(
  "reads the list entry %s as %s, quantity %i",
  async (line, name, quantity) => {
    expect((await previewCard(line))?.items).toMatchObject([
      { name, quantity },
    ]);
  },
);

it("leaves the count in a step", async () => {
  const card = await previewCard("Steps", "Irrigate x3");

  expect(card?.steps).toMatchObject([{ text: "Irrigate x3" }]);
});
