import { SECTIONS } from "@fournil/domain";
import { Redirect, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { useAccount } from "@/hooks/api";

import { CountGate } from "../count/CountGate";
import { OutgoingFlow } from "./OutgoingFlow";

/** A clerk or an administrator counts for the absent seller of the route's `section`. */
export function WitnessScreen(): ReactElement {
  const params = useLocalSearchParams<{ section?: string }>();
  const section = SECTIONS.find((name) => name === params.section);
  const { role } = useAccount();
  if (!section || role === "seller") return <Redirect href="/" />;
  return <CountGate section={section}>{(context) => <OutgoingFlow context={context} />}</CountGate>;
}
