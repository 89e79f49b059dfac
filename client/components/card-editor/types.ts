import type { UseFormReturn } from "react-hook-form";

import type { CardContent } from "@/lib/cards/cardSchema";

export type CardForm = UseFormReturn<CardContent>;

export interface CardFormProps {
  form: CardForm;
}
