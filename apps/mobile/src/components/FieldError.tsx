import { VALIDATION_CODES } from "@meantime/domain";
import { type ReactElement, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo } from "react-native";

import { AppText } from "./AppText";

type FieldErrorProps = {
  /** A validation code from a form schema, or a message that is translated already. */
  error: string | undefined;
  /** The limit to name when the code is "tooLong". */
  maxLength?: number;
  align?: "start" | "center";
};

export function FieldError({ error, maxLength, align }: FieldErrorProps): ReactElement | null {
  const { t } = useTranslation();
  const code = VALIDATION_CODES.find((validationCode) => validationCode === error);
  const message = code ? t(`validation.${code}`, { maxLength }) : error;

  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  if (!message) return null;
  return (
    <AppText
      role="alert"
      variant="caption"
      weight="medium"
      tone="danger"
      align={align}
      className="py-1"
    >
      {message}
    </AppText>
  );
}
