import { getDayRange, getDayStart, type Topic } from "@meantime/domain";
import { useNavigation } from "@react-navigation/native";
import Plus from "lucide-react-native/icons/plus";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "../../components/Button";
import { QueryView } from "../../components/QueryView";
import { useClockStore } from "../../state/clockStore";
import { DayHeading } from "../timeline/DayHeading";
import { TimelineList } from "../timeline/TimelineList";
import { hasTimelineRecords } from "../timeline/timelineItems";
import { useTimelinePages } from "../timeline/useTimelinePages";
import { MonthCard } from "./MonthCard";

export function CalendarTab({ topic }: { topic: Topic }): ReactElement {
  const { t } = useTranslation("calendar");
  const navigation = useNavigation();
  const today = useClockStore(({ now }) => getDayStart(now));
  // Null stands for today, so that the selection rolls over at midnight.
  const [chosenDay, setChosenDay] = useState<number | null>(null);
  const selectedDay = chosenDay ?? today;
  const query = useTimelinePages({ topicIds: [topic.id], range: getDayRange(selectedDay) });

  return (
    <QueryView query={query}>
      {(data) => (
        <TimelineList
          query={query}
          topics={[topic]}
          header={
            <MonthCard
              topic={topic}
              today={today}
              selectedDay={selectedDay}
              onSelectDay={(day) => setChosenDay(day === today ? null : day)}
            />
          }
          footer={
            <View>
              {!hasTimelineRecords(data) && (
                <DayHeading dayStart={selectedDay} summary={t("emptyDay")} />
              )}
              <Button
                label={t("addLog")}
                variant="secondary"
                icon={Plus}
                onPress={() =>
                  navigation.navigate("RecordEditor", { topicId: topic.id, day: selectedDay })
                }
                className={hasTimelineRecords(data) ? "mt-3" : ""}
              />
            </View>
          }
        />
      )}
    </QueryView>
  );
}
