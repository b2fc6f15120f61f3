import * as z from "zod";
import { DEFAULT_CURRENCY, DEFAULT_TIME_ZONE, LIMITS } from "../constants";
import * as fields from "./fields";

const staffMemberSchema = z.object({
  id: z.string(),
  name: z.string(),
  role: fields.roleSchema,
  section: fields.sectionSchema.nullable(),
  active: z.boolean(),
});
const accountSchema = staffMemberSchema.extend({ username: z.string() });
const userSchema = accountSchema.extend({ lockedUntil: z.string().nullable() });

export const signInResponseSchema = z.object({
  token: z.string(),
  role: fields.roleSchema,
  user: accountSchema,
});

export const settingsSchema = z.object({
  businessName: fields.nameSchema,
  currency: fields.currencySchema,
  timeZone: fields.timeZoneSchema,
  pinLength: z.int().min(LIMITS.minPinLength).max(LIMITS.maxPinLength),
});

const shopSchema = z.object({ settings: settingsSchema, staff: z.array(staffMemberSchema) });

const userFieldsSchema = z.object({
  name: fields.nameSchema,
  username: fields.usernameSchema,
  role: fields.roleSchema,
  section: fields.sectionSchema.nullish().describe("Required for a seller"),
  pin: fields.pinSchema,
  adminPin: fields.pinSchema
    .optional()
    .describe("The caller's PIN; required to reset a PIN or to make an administrator"),
});

export const accountContracts = {
  getStatus: {
    summary: "Test the connection",
    response: z.object({
      serverId: z.string(),
      hasUsers: z.boolean(),
      time: z.string(),
      businessName: z.string().nullable(),
    }),
  },
  setUpShop: {
    summary: "Create the shop and its first administrator, once",
    body: z.object({
      businessName: fields.nameSchema,
      currency: fields.currencySchema.default(DEFAULT_CURRENCY),
      timeZone: fields.timeZoneSchema.default(DEFAULT_TIME_ZONE),
      admin: userFieldsSchema.pick({ name: true, username: true, pin: true }),
    }),
    response: signInResponseSchema,
  },
  signIn: {
    summary: "Exchange a username and PIN for a token",
    body: userFieldsSchema.pick({ username: true, pin: true }),
    response: signInResponseSchema,
  },
  signOut: { summary: "Revoke the caller's token", response: fields.emptyResponseSchema },
  verifyPin: {
    summary: "Check the caller's PIN",
    body: z.object({ pin: fields.pinSchema }),
    response: fields.emptyResponseSchema,
  },
  changePin: {
    summary: "Change the caller's PIN",
    body: z.object({ pin: fields.pinSchema, newPin: fields.pinSchema }),
    response: fields.emptyResponseSchema,
  },
  getShop: { summary: "Read the settings and the names of the staff", response: shopSchema },
  updateSettings: {
    summary: "Change the settings",
    body: settingsSchema.partial(),
    response: settingsSchema,
  },
  listUsers: { summary: "List the users", response: z.object({ items: z.array(userSchema) }) },
  createUser: {
    summary: "Create a user",
    body: userFieldsSchema.extend({ id: fields.idSchema }),
    response: userSchema,
  },
  updateUser: {
    summary: "Change or deactivate a user, or reset their PIN",
    params: fields.idParamsSchema,
    body: userFieldsSchema.extend({ active: z.boolean() }).partial(),
    response: userSchema,
  },
  unlockUser: { summary: "Lift a PIN lock", params: fields.idParamsSchema, response: userSchema },
};

export type StaffMember = z.infer<typeof staffMemberSchema>;
export type Account = z.infer<typeof accountSchema>;
export type User = z.infer<typeof userSchema>;
export type SignInResponse = z.infer<typeof signInResponseSchema>;
export type Settings = z.infer<typeof settingsSchema>;
export type Shop = z.infer<typeof shopSchema>;
