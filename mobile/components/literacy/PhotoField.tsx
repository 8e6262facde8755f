import type { Student } from "@field/core";
import { useCallback, useEffect, useMemo, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button, Field, Notice } from "@/components/ui";
import { jpegUri, useStudentPhoto } from "@/queries/students";
import { recoverPhoto, takePhoto, type Shot } from "@/utils/camera";
import { Avatar } from "./Avatar";

interface Props {
  /** Whose saved photo shows until a new one is taken. */
  student: Student | null;
  /** Taken and not yet saved. */
  jpeg: Uint8Array | null;
  onChange: (jpeg: Uint8Array | null) => void;
  beforeCamera: () => Promise<unknown>;
  /** The app was killed while the camera was open. */
  resumed: boolean;
}

export function PhotoField({ student, jpeg, onChange, beforeCamera, resumed }: Props): ReactElement {
  const { t } = useTranslation();
  const [trouble, setTrouble] = useState<"skipped" | "failed" | null>(null);
  const saved = useStudentPhoto(student).data;
  const uri = useMemo(() => (jpeg ? jpegUri(jpeg) : saved), [jpeg, saved]);

  const receive = useCallback(
    (taking: Promise<Shot>) =>
      taking.then(
        (shot) => {
          setTrouble(shot === "denied" ? "skipped" : null);
          if (shot instanceof Uint8Array) onChange(shot);
        },
        () => setTrouble("failed"),
      ),
    [onChange],
  );
  useEffect(() => {
    if (resumed) void receive(recoverPhoto());
  }, [resumed, receive]);

  return (
    <Field label={t("literacy.photo.label")}>
      <View className="flex-row items-center gap-3">
        <Avatar uri={uri} />
        <View className="flex-1">
          <Button
            variant="secondary"
            icon="camera-outline"
            label={t(uri ? "literacy.photo.retake" : "literacy.photo.take")}
            onPress={() => receive(beforeCamera().then(takePhoto))}
          />
          {jpeg && (
            <Button variant="quiet" label={t("literacy.photo.discard")} onPress={() => onChange(null)} />
          )}
        </View>
      </View>
      {trouble && <Notice tone="watch" message={t(`literacy.photo.${trouble}`)} />}
    </Field>
  );
}
