export { WitnessScreen as default } from "@/components/handover/WitnessScreen";
