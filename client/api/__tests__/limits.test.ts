import { readFileSync } from "node:fs";
import path from "node:path";

import { z } from "zod";

import { profileSchema } from "@/lib/account/profile";
import { emailFormSchema } from "@/lib/auth/signInSchemas";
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
import { REPORT_CATEGORIES, reportSchema } from "@/lib/templates/reportSchema";
import {
  templateSpecialtySchema,
  templateTitleSchema,
} from "@/lib/templates/templateSchema";

const documentPath = path.join(__dirname, "../../../server/openapi.json");
const serverSchemas = JSON.parse(readFileSync(documentPath, "utf8")).components
  .schemas;

const FIELD_SCHEMAS_BY_COMPONENT = {
  CardData: cardContentSchema.shape,
  CardItem: cardItemSchema.shape,
  CardStep: workflowStepSchema.shape,
  CaseData: caseDetailsSchema.shape,
  CaseMember: caseDetailsSchema.shape.members.element.shape,
  MilestoneData: { label: milestoneLabelSchema },
  SignInCodeRequest: emailFormSchema.shape,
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

it.each(REPORT_CATEGORIES)(
  "keeps the longest reason of category %p within the server's limit",
  (category) => {
    const { properties } = z.toJSONSchema(reportSchema, { io: "input" });
    const details = "x".repeat(properties.details.maxLength);

    const { reason } = reportSchema.parse({ category, details });

    expect(reason.length).toBeLessThanOrEqual(
      serverSchemas.ReportTemplateRequest.properties.reason.maxLength,
    );
  },
);
