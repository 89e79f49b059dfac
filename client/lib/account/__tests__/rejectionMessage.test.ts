import { getRejectionMessage } from "../rejectionMessage";

const items = [{ name: "Lap sponge" }, { name: "3-0 Vicryl" }];

it.each([
  [["data.skinPreparation"], "Check “Skin prep”."],
  [["data.orName"], "Check “OR”."],
  [["data.steps.2.text"], "Check step 3."],
  [["data.members.0.name"], "Check team member 1."],
  [["data.label"], "Check the custom milestone’s name."],
  [["data.items.1.note", "data.items.1.dose"], "Check “3-0 Vicryl”."],
  [["data.music", "data.steps.0.text"], "Check “Music” and step 1."],
])("names %j by the app's labels", (invalidPaths, expected) => {
  expect(getRejectionMessage(invalidPaths, items)).toContain(expected);
});

it.each([[[]], [["updatedAt"]], [["data.items"]], [["data.startAt"]]])(
  "returns a general message for %j",
  (invalidPaths) => {
    expect(getRejectionMessage(invalidPaths, items)).toMatch(
      /^Scrubset couldn’t accept this change/,
    );
  },
);
