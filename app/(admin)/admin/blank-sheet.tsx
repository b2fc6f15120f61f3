export { BlankSheetScreen as default } from "@/components/reports/blank-sheet/BlankSheetScreen";
