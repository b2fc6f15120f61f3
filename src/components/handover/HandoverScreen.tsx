import type { ReactElement } from "react";

import { useHostedSheet } from "@/hooks/count/useHostedSheet";

import { CountGate } from "../count/CountGate";
import { OutgoingFlow } from "./OutgoingFlow";

/** A seller ends their own session, with a handover or at closing time. */
export function HandoverScreen(): ReactElement {
  useHostedSheet("outgoing");
  return <CountGate>{(context) => <OutgoingFlow context={context} />}</CountGate>;
}
