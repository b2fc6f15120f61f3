// Named re-exports only: with inline requires, each module is then evaluated on its first use.
export { getMonth, type DayRange } from "./calendar/calendarDays";
export { DayPickerDialog } from "./calendar/DayPickerDialog";
export { MonthNavigator } from "./calendar/MonthNavigator";
export { RangePickerDialog } from "./calendar/RangePickerDialog";
export { Button, type ButtonProps } from "./controls/Button";
export type { ButtonVariant } from "./controls/buttonVariants";
export { CheckboxRow } from "./controls/CheckboxRow";
export { Chip, ChipRow } from "./controls/Chip";
export { IconButton } from "./controls/IconButton";
export { SegmentedControl } from "./controls/SegmentedControl";
export { SwitchRow } from "./controls/SwitchRow";
export { ConfirmDialog } from "./dialogs/ConfirmDialog";
export { Dialog } from "./dialogs/Dialog";
export { DialogActions } from "./dialogs/DialogActions";
export { DialogsHiddenContext } from "./dialogs/DialogsHiddenContext";
export { DiscardGuard } from "./dialogs/DiscardGuard";
export { PinDialog } from "./dialogs/PinDialog";
export { Badge } from "./display/Badge";
export { BadgeRow } from "./display/BadgeRow";
export { BrandHeader } from "./display/BrandHeader";
export { Card, Divider, RowGroup } from "./display/Card";
export { Icon, IconTile, type IconComponent } from "./display/Icon";
export { KeyValueRow } from "./display/KeyValueRow";
export { ListRow } from "./display/ListRow";
export { Notice } from "./display/Notice";
export { ProgressBar } from "./display/ProgressBar";
export { ResultMark } from "./display/ResultMark";
export { SectionHeading } from "./display/SectionHeading";
export { Spinner } from "./display/Spinner";
export { StatTile } from "./display/StatTile";
export { showToast, ToastHost } from "./display/toast";
export { Field } from "./fields/Field";
export {
  FormLargeNumberField,
  FormNumberField,
  FormPinField,
  FormSelectField,
  FormSwitchRow,
  FormTextField,
} from "./fields/formFields";
export { LargeNumberField } from "./fields/LargeNumberField";
export { NumberField } from "./fields/NumberField";
export { PinField } from "./fields/PinField";
export { SearchField } from "./fields/SearchField";
export { SelectField } from "./fields/SelectField";
export { TextField } from "./fields/TextField";
export { joinClasses } from "./joinClasses";
export { CardList } from "./layout/CardList";
export { ConsumedInsets } from "./layout/ConsumedInsets";
export { Screen } from "./layout/Screen";
export { ScreenHeader } from "./layout/ScreenHeader";
export { SplitView } from "./layout/SplitView";
export { useIsCompactLayout } from "./layout/useIsCompactLayout";
export { useIsWideLayout } from "./layout/useIsWideLayout";
export { navigateBack } from "./navigation/navigateBack";
export { SideRail } from "./navigation/SideRail";
export { TabNavigator } from "./navigation/TabNavigator";
export type { TabAction, TabItem } from "./navigation/tabs";
export type { Option } from "./option";
export { EmptyState } from "./states/EmptyState";
export { ErrorState } from "./states/ErrorState";
export { LoadingState } from "./states/LoadingState";
export { ScreenError } from "./states/ScreenError";
export { Figure } from "./text/Figure";
export { Strong, Text } from "./text/Text";
export type { TextTone, Tone } from "./tones";
