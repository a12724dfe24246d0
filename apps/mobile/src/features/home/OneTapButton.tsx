import type { Topic } from "@meantime/domain";
import Zap from "lucide-react-native/icons/zap";
import { type ReactElement, useRef } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "../../components/AppText";
import { Icon } from "../../components/Icon";
import { Touchable } from "../../components/Touchable";
import { useIsCompact } from "../../components/useIsCompact";
import { useServices } from "../../state/servicesContext";
import { useFormatter } from "../../state/settingsStore";
import { useWriteAction } from "../../state/useWriteAction";
import { useTopicPalette } from "../../theme/useTheme";
import { saveRecord } from "../../usecases/records";
import { useRecordFeedback } from "../recordEditor/useRecordFeedback";

/** Presses closer together than this are one double tap. */
const DOUBLE_TAP_WINDOW_MS = 700;

export function OneTapButton({ topic, value }: { topic: Topic; value: number }): ReactElement {
  const { t } = useTranslation("topics");
  const services = useServices();
  const formatter = useFormatter();
  const { solid, tint } = useTopicPalette(topic.color);
  const runWrite = useWriteAction();
  const { confirmSave } = useRecordFeedback(topic);
  const isCompact = useIsCompact();
  const lastPressTimeRef = useRef(0);

  function handlePress(): void {
    const now = services.clock.getTime();
    if (Math.abs(now - lastPressTimeRef.current) < DOUBLE_TAP_WINDOW_MS) return;
    lastPressTimeRef.current = now;
    const input = {
      id: services.device.createId(),
      topicId: topic.id,
      loggedAt: now,
      value,
      note: null,
    };
    void runWrite(() => saveRecord(services, input).then(confirmSave));
  }

  return (
    <Touchable
      aria-label={t("home.oneTap", {
        value: formatter.formatValue(topic, value),
        name: topic.name,
      })}
      onPress={handlePress}
      className={`min-h-11 min-w-11 shrink items-center justify-center rounded-full ${isCompact ? "px-2" : "flex-row gap-1 px-3"}`}
      style={{ backgroundColor: tint }}
    >
      <Icon icon={Zap} size={isCompact ? 12 : 15} color={solid} />
      <AppText variant="cell" weight="semibold" color={solid} numberOfLines={1} className="shrink">
        {formatter.formatNumber(value)}
      </AppText>
    </Touchable>
  );
}
