import { LIBRARY_ITEMS } from "../libraryItems";
import { parseVoiceCommand } from "../voiceCommands";

it.each([
  ["two three oh vicryl on an SH", "3-0 Vicryl, SH", 2, 0],
  ["three oh vicryl SH", "3-0 Vicryl, SH", 1, 0],
  ["Two 3-0 Vicryl on an S.H.", "3-0 Vicryl, SH", 2, 0],
  ["thirty vicryl on an S H needle", "3-0 Vicryl, SH", 1, 0],
  ["3:00 Vicryl SH", "3-0 Vicryl, SH", 1, 0],
  ["two thirty vicryl SH", "3-0 Vicryl, SH", 2, 0],
  ["2:30 Vicryl SH", "3-0 Vicryl, SH", 2, 0],
  ["230 Vicryl SH", "3-0 Vicryl, SH", 2, 0],
  ["to three o vicryl SH", "3-0 Vicryl, SH", 2, 0],
  ["twenty three oh vicryl SH", "3-0 Vicryl, SH", 20, 0],
  ["three three oh vicryl SH pop offs", "3-0 Vicryl, SH pop-off", 3, 0],
  ["three oh vicryl SH one", "3-0 Vicryl, SH-1", 1, 0],
  ["vicryl three oh SH times four", "3-0 Vicryl, SH", 4, 0],
  ["two oh vicryl CT one", "2-0 Vicryl, CT-1", 1, 0],
  ["twenty vicryl CT1", "2-0 Vicryl, CT-1", 1, 0],
  ["two two oh vicryl on a CT two", "2-0 Vicryl, CT-2", 2, 0],
  ["2-0 Vicryl CT-1 x 3", "2-0 Vicryl, CT-1", 3, 0],
  ["zero vicryl on a UR six", "0 Vicryl, UR-6", 1, 0],
  ["oh vicryl UR6", "0 Vicryl, UR-6", 1, 0],
  ["0 Vicryl on a you are six", "0 Vicryl, UR-6", 1, 0],
  ["two packs of zero vicryl UR six", "0 Vicryl, UR-6", 2, 0],
  ["number one PDS on a CTX", "#1 PDS, CTX", 1, 0],
  ["two number one looped PDS TP one", "#1 PDS, TP-1 looped", 2, 0],
  ["number two fiber wire", "#2 FiberWire", 1, 0],
  ["for oh monocryl PS to", "4-0 Monocryl, PS-2", 1, 0],
  ["40 monocril PS2", "4-0 Monocryl, PS-2", 1, 0],
  ["four six oh prolene BV one", "6-0 Prolene, BV-1", 4, 0],
  ["five oh proline on a C one", "5-0 Prolene, C-1", 1, 0],
  ["ten oh nylon BV75-3", "10-0 Nylon, BV75-3", 1, 0],
  ["three two oh silk ties", "2-0 Silk ties", 3, 0],
  ["hold one suction irrigator", "Suction irrigator", 1, 1],
  ["hold two oh silk ties", "2-0 Silk ties", 1, 1],
  ["hold two two oh silk ties", "2-0 Silk ties", 2, 2],
  ["two oh vicryl CT one on hold", "2-0 Vicryl, CT-1", 1, 1],
  ["three skin staplers, hold one", "Skin stapler", 3, 1],
  ["two skin staplers and one on hold", "Skin stapler", 3, 1],
  ["Surgicel open one hold two", "Surgicel", 3, 2],
  ["bone wax on hold", "Bone wax", 1, 1],
  ["fifteen blade", "#15 blade", 1, 0],
  ["a ten blade", "#10 blade", 1, 0],
  ["twenty blade", "#20 blade", 1, 0],
  ["two fifteen blades", "#15 blade", 2, 0],
  ["2:15 blades", "#15 blade", 2, 0],
  ["hold number eleven blade", "#11 blade", 1, 1],
  ["215 blades", "#15 blade", 2, 0],
  ["a dozen laps", "Lap sponge, 18x18", 12, 0],
  ["a couple of peanuts", "Peanut sponge", 2, 0],
  ["double oh silk ties", "2-0 Silk ties", 1, 0],
  ["two half inch steri strips", "Steri-Strips, 1/2 in", 2, 0],
  ["ten laps", "Lap sponge, 18x18", 10, 0],
  ["twenty lap sponges", "Lap sponge, 18x18", 20, 0],
  ["three five millimeter trocars", "Trocar, 5 mm", 3, 0],
  ["12 mm trocar", "Trocar, 12 mm", 1, 0],
  ["thirty mL syringe", "Syringe, 30 mL", 1, 0],
  ["two ten cc syringes", "Syringe, 10 mL", 2, 0],
  ["twenty five gauge hypo", "Hypodermic needle, 25 G", 1, 0],
  ["sixteen French Foley catheter", "Foley catheter, 16 Fr", 1, 0],
  ["two sixteen French Foley catheters", "Foley catheter, 16 Fr", 2, 0],
  ["nineteen French Blake drain", "Round channel drain, 19 Fr", 1, 0],
  ["four by four gauze", "Gauze, 4x4", 1, 0],
  ["gauze 4 x 4", "Gauze, 4x4", 1, 0],
  ["two four by four Raytecs", "Ray-Tec sponge, 4x4", 2, 0],
  ["half inch steri strips", "Steri-Strips, 1/2 in", 1, 0],
  ["two six inch ace wraps", "Ace wrap, 6 in", 2, 0],
  ["seven and a half surgical gloves", "Surgical gloves, 7.5", 1, 0],
  ["five millimeter thirty degree laparoscope", "Laparoscope, 5 mm 30°", 1, 0],
  ["three way stopcock", "Three-way stopcock", 1, 0],
  ["three liter normal saline", "Normal saline irrigation, 3000 mL", 1, 0],
  ["Okay, add two derma bond please", "Dermabond", 2, 0],
  ["Can you add the bone wax", "Bone wax", 1, 0],
  ["Free oh Vicryl SH", "3-0 Vicryl, SH", 1, 0],
  ["To owe silk SH", "2-0 Silk, SH", 1, 0],
  ["1230 silk SH", "3-0 Silk, SH", 12, 0],
  ["1010 drape", "Plastic towel drape", 1, 0],
  ["Medium Hem-o-lok clips", "Hem-o-lok clips, medium", 1, 0],
  ["Purple Hem-o-lok", "Hem-o-lok clips, large", 1, 0],
  ["Surgiflo", "Surgiflo", 1, 0],
  ["Heiss retractor", "Heiss retractor", 1, 0],
  ["Bovie", "Bovie pencil", 1, 0],
  ["five peanuts", "Peanut sponge", 5, 0],
  ["Yankauer", "Yankauer suction tip", 1, 0],
  ["large ligating clips", "Ligating clips, large", 1, 0],
])(
  "%s adds %s, quantity %i, hold %i",
  (phrase, name, quantity, holdQuantity) => {
    expect(parseVoiceCommand(phrase, null)).toMatchObject({
      type: "add",
      addition: { name, quantity, holdQuantity },
    });
  },
);

it.each([
  ["", 1],
  ["two ", 2],
  ["ten ", 10],
])(
  "adds no other item or quantity for any library name after %j",
  (prefix, quantity) => {
    const mismatches = LIBRARY_ITEMS.flatMap(({ name }) => {
      const { addition } = parseVoiceCommand(prefix + name, null);
      const isCorrect =
        !addition || (addition.name === name && addition.quantity === quantity);
      return isCorrect ? [] : `${name}: ${addition.name} ×${addition.quantity}`;
    });

    expect(mismatches).toEqual([]);
  },
);
