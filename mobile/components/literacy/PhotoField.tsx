import type { Student } from "@field/core";
import { fromByteArray } from "base64-js";
import { useCallback, useEffect, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button, Field, Notice, useDraft } from "@/components/ui";
import { useStudentPhoto } from "@/queries/students";
import { recoverPhoto, takePhoto, type Shot } from "@/utils/camera";
import { Avatar } from "./Avatar";

/** What saving will do to the photo. Null leaves it as it is. */
export type PhotoChoice = { base64: string } | "remove" | null;

interface Props {
  /** Whose saved photo shows until a new one is taken. */
  student: Student | null;
  value: PhotoChoice;
  onChange: (choice: PhotoChoice) => void;
}

export function PhotoField({ student, value, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const [trouble, setTrouble] = useState<"skipped" | "failed" | null>(null);
  // Android may kill the app while the camera is in front.
  const [cameraOpen, setCameraOpen] = useDraft("cameraOpen", false);
  const [killedAtCamera] = useState(cameraOpen);
  const saved = useStudentPhoto(student).data;
  const uri = value === "remove" ? null : value ? `data:image/jpeg;base64,${value.base64}` : saved;

  const receive = useCallback(
    (taking: Promise<Shot>) =>
      taking
        .then(
          (shot) => {
            setTrouble(shot === "denied" ? "skipped" : null);
            if (shot instanceof Uint8Array) onChange({ base64: fromByteArray(shot) });
          },
          () => setTrouble("failed"),
        )
        .finally(() => setCameraOpen(false)),
    [onChange, setCameraOpen],
  );
  useEffect(() => {
    if (killedAtCamera) void receive(recoverPhoto());
  }, [killedAtCamera, receive]);

  function take(): Promise<void> {
    setCameraOpen(true);
    return receive(takePhoto());
  }

  return (
    <Field label={t("literacy.photo.label")}>
      <View className="flex-row items-center gap-3">
        <Avatar uri={uri} />
        <View className="flex-1">
          <Button
            variant="secondary"
            icon="camera-outline"
            label={t(uri ? "literacy.photo.retake" : "literacy.photo.take")}
            onPress={take}
          />
          {value ? (
            <Button
              variant="quiet"
              label={t(value === "remove" ? "common.keepPhoto" : "literacy.photo.discard")}
              onPress={() => onChange(null)}
            />
          ) : (
            Boolean(saved || student?.photoPath) && (
              <Button variant="quiet" label={t("common.removePhoto")} onPress={() => onChange("remove")} />
            )
          )}
        </View>
      </View>
      {trouble && <Notice tone="watch" message={t(`literacy.photo.${trouble}`)} />}
    </Field>
  );
}
