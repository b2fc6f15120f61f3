import { audit } from "./audit";
import { auth } from "./auth";
import { clerk } from "./clerk";
import { common } from "./common";
import { count } from "./count";
import { dashboard } from "./dashboard";
import { errors } from "./errors";
import { handover } from "./handover";
import { offline } from "./offline";
import { products } from "./products";
import { reports } from "./reports";
import { review } from "./review";
import { seller } from "./seller";
import { session } from "./session";
import { settings } from "./settings";
import { system } from "./system";
import { takings } from "./takings";
import { ui } from "./ui";
import { users } from "./users";

export const fr = {
  audit,
  auth,
  clerk,
  common,
  count,
  dashboard,
  errors,
  handover,
  offline,
  products,
  reports,
  review,
  seller,
  session,
  settings,
  system,
  takings,
  ui,
  users,
};
