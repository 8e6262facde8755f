export { BarChart } from "./BarChart";
export { Button } from "./Button";
export { CallButton } from "./CallButton";
export { Card, SectionTitle } from "./Card";
export { CheckRow } from "./CheckRow";
export { Chips, type Option } from "./Chips";
export { DateInput } from "./DateInput";
export { Field } from "./form/Field";
export {
  CheckboxField,
  ChoiceField,
  DateField,
  MultiChoiceField,
  NumberField,
  PhoneField,
  SelectField,
  TextField,
} from "./form/fields";
export { FormScreen } from "./form/FormScreen";
export { useDraft } from "./form/useDraft";
export { confirmLeaving, useLeaveGuard } from "./form/useLeaveGuard";
export { useZodForm } from "./form/useZodForm";
export { Icon, IconTile, type IconName } from "./Icon";
export { Input, SearchBox } from "./Input";
export { ListScreen } from "./ListScreen";
export { CountDisc, Ring } from "./Ring";
export { Row, RowGroup } from "./Rows";
export { Screen } from "./Screen";
export { Segmented } from "./Segmented";
export { Select } from "./Select";
export { EmptyState, ErrorState, LoadingState, QueryState, type Loadable } from "./States";
export { Notice, StatusDot, Tag } from "./Status";
export { Span, Text } from "./Text";
export { Touch } from "./Touch";
export { TrendChart } from "./TrendChart";
export { WithRecord } from "./WithRecord";
