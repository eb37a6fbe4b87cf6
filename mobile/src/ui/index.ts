// The public API of the visual kit.
export { type Action, Button } from './buttons/Button';
export { Chip } from './buttons/Chip';
export { FlatPressable } from './buttons/FlatPressable';
export { IconButton } from './buttons/IconButton';
export { RaisedPressable } from './buttons/RaisedPressable';
export { type SegmentOption, Segments } from './buttons/Segments';
export { Card } from './cards/Card';
export { EmptyState } from './cards/EmptyState';
export { FactTile } from './cards/FactTile';
export { LeadCard } from './cards/LeadCard';
export { Drawing, DRAWING_NAMES, type DrawingName } from './drawings/Drawing';
export { ConfirmHost } from './feedback/ConfirmHost';
export { requestConfirmation } from './feedback/confirmStore';
export { CountBadge } from './feedback/CountBadge';
export { CrashScreen } from './feedback/CrashScreen';
export { Notice } from './feedback/Notice';
export { ProgressBar } from './feedback/ProgressBar';
export { Spinner } from './feedback/Spinner';
export { StatusBadge } from './feedback/StatusBadge';
export { StatusCapsule } from './feedback/StatusCapsule';
export type { Status } from './feedback/statusStyles';
export { ToastHost } from './feedback/ToastHost';
export { showToast } from './feedback/toastStore';
export { Field } from './fields/Field';
export { FormPickerField } from './fields/FormPickerField';
export { FormTextField } from './fields/FormTextField';
export { PickerField } from './fields/PickerField';
export { SearchField } from './fields/SearchField';
export { Stepper } from './fields/Stepper';
export { TextField, type TextFieldProps } from './fields/TextField';
export { Toggle } from './fields/Toggle';
export { useBodyPadding } from './layout/Body';
export { Column } from './layout/Column';
export { Divider } from './layout/Divider';
export { Row } from './layout/Row';
export { Screen, TabScreenContext } from './layout/Screen';
export { Surface } from './layout/Surface';
export { ListCard } from './lists/ListCard';
export { ListCell } from './lists/ListCell';
export { ListRow } from './lists/ListRow';
export { VirtualList } from './lists/VirtualList';
export { PAGE_OPTIONS, SheetStack } from './navigation/SheetStack';
export { SideRail } from './navigation/SideRail';
export { type NavigationItem, TabBar } from './navigation/TabBar';
export { closeSheet } from './sheets/closeSheet';
export { Picker, type PickerOption } from './sheets/Picker';
export { Sheet } from './sheets/Sheet';
export { Figure } from './text/Figure';
export { Icon, type IconName } from './text/Icon';
export { SectionLabel } from './text/SectionLabel';
export { Text } from './text/Text';
export { createThemedStyles, selectStyles } from './theme/styles';
export { useHaptics, useIsMotionReduced, useTextColors, useTheme } from './theme/themeContext';
export {
  DEFAULT_THEME_PREFERENCES,
  type ThemePreferences,
  ThemeProvider,
} from './theme/ThemeProvider';
