import type { CardItem } from "@/lib/cards/cardSchema";
import { LIBRARY_ITEMS } from "@/lib/supply-library/libraryItems";
import { buildCard, buildCardItem, buildSteps } from "@test/factories/cards";

function buildItem(
  kind: CardItem["kind"],
  name: string,
  overrides: Partial<CardItem> = {},
) {
  const libraryItemId =
    LIBRARY_ITEMS.find((item) => item.name === name)?.id ?? null;
  return buildCardItem({ kind, name, libraryItemId, ...overrides });
}

export function buildSampleCard() {
  return buildCard({
    specialty: "General",
    surgeonTitle: "Attending",
    facilityName: "Riverside Main",
    alertText: "Latex-free. No Foley.",
    gloveSize: "7.5",
    hand: "left",
    music: "Jazz",
    positionNotes: "Supine, left arm tucked, footboard",
    skinPreparation: "Chlorhexidine, nipples to pubis",
    notes: "Warm the scope before the patient is in the room.",
    items: [
      buildItem("equipment", "Laparoscopic tower"),
      buildItem("instrument", "Clip applier, 10 mm"),
      buildItem("supply", "Trocar, 5 mm", { quantity: 3, holdQuantity: 1 }),
      buildItem("suture", "0 Vicryl, UR-6", { note: "Fascia, umbilical port" }),
      buildItem("suture", "4-0 Monocryl, PS-2", { quantity: 2, note: "Skin" }),
      buildItem("suture", "3-0 Vicryl, SH", { holdQuantity: 1 }),
      buildItem("medication", "Bupivacaine", {
        dose: "0.25% 30 mL",
        note: "Port sites",
      }),
    ],
    steps: buildSteps(
      "Open entry at the umbilicus",
      "Critical view of safety",
      "Clip and divide the duct and the artery",
    ),
  });
}

export function buildSampleCards() {
  const { items, steps } = buildSampleCard();
  const otherCards = [
    ["Open inguinal hernia repair", "General", "Dr. Rivera", "7.5"],
    ["Total knee arthroplasty", "Orthopedics", "Dr. Tanaka", "6.5"],
    ["Carpal tunnel release", "Orthopedics", "Dr. Tanaka", "6.5"],
    ["Cesarean delivery", "OB/GYN", "Dr. Weber", "7"],
    ["Carotid endarterectomy", "Vascular", "Dr. Yilmaz", "8"],
  ].map(([procedure, specialty, surgeonName, gloveSize], index) =>
    buildCard({
      procedure,
      specialty,
      surgeonName,
      gloveSize,
      steps,
      items: items.slice(index),
    }),
  );
  return [buildSampleCard(), ...otherCards];
}

export function buildLongTextCard() {
  return buildCard({
    procedure:
      "Robotic-assisted pancreaticoduodenectomy with portal vein reconstruction and intraoperative ultrasound",
    specialty: "Hepatopancreatobiliary and abdominal transplant surgery",
    surgeonName: "Dr. Alexandria Featherstonehaugh-Núñez",
    surgeonTitle: "Associate professor and division chief",
    alertText:
      "Latex-free room. Vascular tray and two units of blood available before incision.",
    gloveSize: "7.5 blue under, 7.5 over, latex-free",
    hand: "ambi",
    music: "Anything quiet, off for the anastomoses",
    items: [
      buildItem(
        "supply",
        "Articulating endoscopic linear stapler reload, 60 mm, vascular",
        {
          quantity: 12,
          holdQuantity: 10,
          note: "Open only when asked; keep the boxes on the second back table.",
        },
      ),
      buildItem("medication", "Heparinized saline for irrigation", {
        dose: "5,000 units in 500 mL of 0.9% sodium chloride, warmed",
      }),
    ],
  });
}
