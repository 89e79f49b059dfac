import { LIBRARY_ITEMS } from "../libraryItems";
import { parseVoiceCommand } from "../voiceCommands";

function getPrompt(phrase, previousPrompt = null) {
  const command = parseVoiceCommand(phrase, previousPrompt);
  expect(command).toMatchObject({ type: "prompt" });
  return command.prompt;
}

function getChoiceLabels(phrase) {
  return getPrompt(phrase).choices.map(
    ({ name, quantity }) => `${name} ×${quantity}`,
  );
}

describe("an ambiguous phrase", () => {
  it.each([
    "vicryl on an SH",
    "monocryl on a TF",
    "Foley catheter",
    "two trocars",
    "two four by fours",
    "Ioban",
    "ten blades",
    "five millimeter laparoscope",
  ])("%s asks for the size", (phrase) => {
    expect(getPrompt(phrase).choices).not.toHaveLength(0);
  });

  it.each([
    ["one vicryl CTX", "#1 Vicryl, CTX ×1", "0 Vicryl, CTX ×1"],
    ["two zero vicryl UR six", "2-0 Vicryl, UR-6 ×1", "0 Vicryl, UR-6 ×2"],
    ["2-0 Vicryl CT to hold", "2-0 Vicryl, CT-2 ×1", "2-0 Vicryl, CT ×1"],
    ["35 cc syringes", "Syringe, 35 mL ×1", "Syringe, 5 mL ×3"],
    [
      "Three quarter inch Penrose",
      "Penrose drain, 3/4 in ×1",
      "Penrose drain, 1/4 in ×3",
    ],
    ["two ace wraps", "Ace wrap, 2 in ×1", "Ace wrap, 4 in ×2"],
  ])("%s offers both %s and %s", (phrase, asSize, asQuantity) => {
    expect(getChoiceLabels(phrase)).toEqual(
      expect.arrayContaining([asSize, asQuantity]),
    );
  });

  it("asks before adding the counterpart of another maker's suture", () => {
    expect(getChoiceLabels("four oh biosyn P twelve")).toEqual([
      "4-0 Monocryl, PS-2 ×1",
    ]);
  });

  it("shows five choices and counts the others", () => {
    const prompt = getPrompt("syringe");

    expect(prompt.choices).toHaveLength(5);
    expect(prompt.hiddenChoiceCount).toBeGreaterThan(0);
  });

  it.each(["nine oh vicryl", "ninety monocryl"])(
    "%s offers no other size",
    (phrase) => {
      expect(getPrompt(phrase)).toMatchObject({ isPartial: true, choices: [] });
    },
  );

  it.each([
    ["Six Shiley", "Tracheostomy tube, 6 ×1"],
    ["Four Penfield", "Penfield dissector, #4 ×1"],
    ["Seven ET tube", "Endotracheal tube, 7 ×1"],
    ["Three LMA", "Laryngeal mask airway, 3 ×1"],
    ["Four aortic punch", "Aortic punch ×4"],
    ["210 cc syringes", "Syringe, 10 mL ×2"],
    ["25 mm trocars", "Trocar, 5 mm ×2"],
  ])("%s asks, with %s as the first choice", (phrase, label) => {
    expect(getChoiceLabels(phrase)[0]).toBe(label);
  });

  it("lists a choice once", () => {
    expect(getChoiceLabels("One number one PDS TP one")).toEqual([
      "#1 PDS, TP-1 ×1",
      "#1 PDS, TP-1 looped ×1",
    ]);
  });
});

describe("room conversation", () => {
  it.each([
    "thank you",
    "yes",
    "what time is lunch",
    "hold on",
    "?",
    "Bovie on",
    "Foley in",
    "Tourniquet up",
    "Sponge count",
    "One second",
    "Is the C-arm available",
    "Don't open the LigaSure",
  ])("ignores %j and keeps the prompt", (phrase) => {
    expect(parseVoiceCommand(phrase, getPrompt("three oh vicryl"))).toEqual({
      type: "ignore",
      phrase,
    });
  });

  it.each([
    "no bone wax",
    "no three oh silk ties",
    "shower",
    "The C-arm",
    "Hold the Richardson",
    "To the Bovie",
    "For the Foley bag",
  ])("asks before adding for %j", (phrase) => {
    expect(parseVoiceCommand(phrase, null).type).toBe("prompt");
  });

  it.each([
    ["one", "ignore"],
    ["option one", "add"],
  ])("parses %j after a partial match as %s", (answer, type) => {
    const prompt = getPrompt("blood pressure");

    expect(parseVoiceCommand(answer, prompt).type).toBe(type);
  });

  it("includes no library name", () => {
    expect(
      LIBRARY_ITEMS.filter(
        ({ name }) => parseVoiceCommand(name, null).type === "ignore",
      ),
    ).toEqual([]);
  });
});

describe("an answer to a prompt", () => {
  it.each(["two", "2", "to", "number two", "option two", "the second one"])(
    "%s selects the second choice",
    (answer) => {
      const prompt = getPrompt("hold three three oh vicryl");

      expect(parseVoiceCommand(answer, prompt)).toEqual({
        type: "add",
        addition: prompt.choices[1],
      });
    },
  );

  it.each([
    ["hold two three oh vicryl", "RB one", "3-0 Vicryl, RB-1", 2, 2],
    ["vicryl on a CT times three", "two oh", "2-0 Vicryl, CT", 3, 0],
    ["two ace wraps", "four inch", "Ace wrap, 4 in", 2, 0],
    ["three scalpel blades", "fifteen", "#15 blade", 3, 0],
    ["two three oh vicryl", "four three oh vicryl SH", "3-0 Vicryl, SH", 4, 0],
    ["two three oh vicryl", "bone wax", "Bone wax", 1, 0],
  ])("%s, then %s, adds %s", (phrase, answer, name, quantity, holdQuantity) => {
    expect(parseVoiceCommand(answer, getPrompt(phrase))).toMatchObject({
      addition: { name, quantity, holdQuantity },
    });
  });

  it.each([
    ["bone wax", true],
    ["two three oh vicryl SH", false],
  ])("after %s, leaves the prompt unanswered: %s", (phrase, isUnanswered) => {
    const prompt = getPrompt("three oh vicryl");

    expect(parseVoiceCommand(phrase, prompt).unansweredPrompt === prompt).toBe(
      isUnanswered,
    );
  });

  it("asks again when the number is also the size of another choice", () => {
    expect(getPrompt("four", getPrompt("ace wrap")).ambiguousNumber).toBe(4);
  });

  it("accepts that number after the word option", () => {
    const prompt = getPrompt("ace wrap");

    expect(parseVoiceCommand("option four", prompt).addition).toBe(
      prompt.choices[3],
    );
  });

  it("adds an unknown item as a custom supply", () => {
    expect(
      parseVoiceCommand("add custom", getPrompt("hold two paperclips"))
        .addition,
    ).toEqual({
      kind: "supply",
      libraryItemId: null,
      name: "Paperclips",
      quantity: 2,
      holdQuantity: 2,
    });
  });
});

it.each([
  ["Undo.", "undo"],
  ["scratch that", "undo"],
  ["Done", "done"],
  ["I’m done", "done"],
  ["never mind", "skip"],
])("parses %j as the keyword %s", (phrase, type) => {
  expect(parseVoiceCommand(phrase, null)).toEqual({ type });
});
