import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, View } from "react-native";
import { useColors, type Tone } from "@/contexts/theme";
import { errorCode, errorText } from "@/locales/errors";
import { Button, type Action } from "./Button";
import { Card } from "./Card";
import { IconTile, type IconName } from "./Icon";
import { Text } from "./Text";

interface EmptyProps {
  icon: IconName;
  title: string;
  /** What to do next. */
  message?: string;
  action?: Action;
  tone?: Tone;
}

export function EmptyState({ icon, title, message, action, tone }: EmptyProps): ReactElement {
  return (
    <Card className="items-center gap-3">
      <IconTile name={icon} tone={tone} large />
      <Text variant="heading" className="text-center">
        {title}
      </Text>
      {message ? (
        <Text tone="muted" className="text-center">
          {message}
        </Text>
      ) : null}
      {action && <Button {...action} className="self-stretch" />}
    </Card>
  );
}

export function LoadingState(): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="items-center p-10">
      <ActivityIndicator size="large" color={useColors().accent} aria-label={t("common.loading")} />
    </View>
  );
}

/** Why there is nothing to show: no connection, or a failure with its cause. */
export function ErrorState({ error, onRetry }: { error: unknown; onRetry?: () => unknown }): ReactElement {
  const { t } = useTranslation();
  const action = onRetry && { label: t("common.retry"), onPress: onRetry };
  return ["offline", "timeout"].includes(errorCode(error)) ? (
    <EmptyState
      icon="cloud-offline-outline"
      tone="watch"
      title={t("common.notLoaded")}
      message={t("common.notLoadedHelp")}
      action={action}
    />
  ) : (
    <EmptyState
      icon="alert-circle-outline"
      tone="low"
      title={t("common.couldNotLoad")}
      message={errorText(error)}
      action={action}
    />
  );
}

/** The part of a query's result that decides what a screen shows. */
export interface Loadable<Data> {
  data: Data | undefined;
  error: unknown;
  refetch: () => unknown;
}

/** Shows the data whenever there is some, even after a failed refresh; otherwise why there is none. */
export function QueryState<Data>(props: {
  query: Loadable<Data>;
  children: (data: Data) => ReactNode;
}): ReactNode {
  const { data, error, refetch } = props.query;
  if (data !== undefined) return props.children(data);
  return error ? <ErrorState error={error} onRetry={() => refetch()} /> : <LoadingState />;
}
