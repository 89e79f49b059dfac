/** Offered as one-tap choices. A card's specialty is free text. */
export const COMMON_SPECIALTIES = [
  "General",
  "Orthopedics",
  "OB/GYN",
  "Spine",
  "Neurosurgery",
  "Urology",
  "ENT",
  "Ophthalmology",
  "Plastics",
  "Vascular",
  "Cardiac",
  "Colorectal",
] as const;
