import { Component, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState, Screen } from "@/components/ui";
import { i18n } from "@/locales/i18n";

/** Stands in for the whole app when it cannot go on. */
export function Trouble(props: {
  title: string;
  message: string;
  onRetry: () => unknown;
  children?: ReactNode;
}): ReactElement {
  const { title, message, onRetry, children } = props;
  const { t } = useTranslation();
  return (
    <Screen title={t("common.appName")}>
      <EmptyState
        icon="alert-circle-outline"
        tone="low"
        title={title}
        message={message}
        action={{ label: t("common.retry"), onPress: onRetry }}
      />
      {children}
    </Screen>
  );
}

/** A screen that throws takes down neither the app nor the engine, which goes on sending. */
export class ErrorBoundary extends Component<{ children: ReactNode }, { crashed: boolean }> {
  override state = { crashed: false };

  static getDerivedStateFromError(): { crashed: boolean } {
    return { crashed: true };
  }

  override render(): ReactNode {
    if (!this.state.crashed) return this.props.children;
    return (
      <Trouble
        title={i18n.t("home.crashed")}
        message={i18n.t("home.crashedHelp")}
        onRetry={() => this.setState({ crashed: false })}
      />
    );
  }
}
