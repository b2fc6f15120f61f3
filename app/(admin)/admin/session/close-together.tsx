export { BatchClosingScreen as default } from "@/components/review/closing/BatchClosingScreen";
