import { readFileSync } from "node:fs";
import path from "node:path";

import { z } from "zod";

import { profileSchema } from "@/lib/account/profile";
import {
  cardContentSchema,
  cardItemSchema,
  workflowStepSchema,
} from "@/lib/cards/cardSchema";
import {
  caseDetailsSchema,
  milestoneLabelSchema,
} from "@/lib/cases/caseSchema";
import { inviteCodeSchema } from "@/lib/teams/inviteCode";
import { teamNameSchema } from "@/lib/teams/teamSchema";
import {
  templateSpecialtySchema,
  templateTitleSchema,
} from "@/lib/templates/templateSchema";

const documentPath = path.join(__dirname, "../../../server/openapi.json");
const serverSchemas = JSON.parse(readFileSync(documentPath, "utf8")).components
  .schemas;

// A step's `order` and a case's `reminderMin` are left out, because users cannot type them.
const FIELD_SCHEMAS_BY_COMPONENT = {
  CardData: cardContentSchema.shape,
  CardItem: cardItemSchema.shape,
  CardStep: workflowStepSchema.omit({ order: true }).shape,
  CaseData: caseDetailsSchema.omit({ reminderMin: true }).shape,
  CaseMember: caseDetailsSchema.shape.members.element.shape,
  MilestoneData: { label: milestoneLabelSchema },
  UpdateAccountRequest: profileSchema.shape,
  CreateTeamRequest: { name: teamNameSchema },
  RenameTeamRequest: { name: teamNameSchema },
  TeamResponse: { inviteCode: inviteCodeSchema },
  PublishTemplateRequest: {
    title: templateTitleSchema,
    specialty: templateSpecialtySchema,
  },
};

function getLimits(jsonSchema) {
  const {
    maxLength,
    minLength,
    maxItems,
    minimum,
    maximum,
    enum: values,
  } = Object.assign({}, jsonSchema, ...(jsonSchema.anyOf ?? []));
  // The app sends blank optional text as null, so `minLength` applies to required text only.
  return {
    maxLength,
    maxItems,
    minimum,
    maximum,
    values: new Set(values),
    minLength: jsonSchema.anyOf ? undefined : minLength,
  };
}

describe.each(Object.entries(FIELD_SCHEMAS_BY_COMPONENT))(
  "%s",
  (component, fieldSchemas) => {
    it.each(Object.entries(fieldSchemas))(
      "gives %s the limits that the server publishes",
      (field, schema) => {
        const expected = getLimits(serverSchemas[component].properties[field]);

        expect(getLimits(z.toJSONSchema(schema, { io: "input" }))).toEqual(
          expected,
        );
      },
    );
  },
);
