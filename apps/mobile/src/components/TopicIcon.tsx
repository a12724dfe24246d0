import type { Topic } from "@meantime/domain";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, SvgXml } from "react-native-svg";

import { createIconSvg } from "../theme/iconSvg";
import { getTopicIcon } from "../theme/topicIcons";
import { useColors, useTopicPalette } from "../theme/useTheme";

type ProgressRingProps = { size: number; progress: number; color: string };

function ProgressRing({ size, progress, color }: ProgressRingProps): ReactElement {
  const { track } = useColors();
  const center = size / 2;
  const strokeWidth = size / 16;
  const radius = center - strokeWidth / 2;
  const circumference = 2 * Math.PI * radius;
  const circleProps = { cx: center, cy: center, r: radius, strokeWidth, fill: "none" };
  return (
    <Svg width={size} height={size} style={StyleSheet.absoluteFill}>
      <Circle {...circleProps} stroke={track} />
      <Circle
        {...circleProps}
        stroke={color}
        strokeLinecap="round"
        strokeDasharray={[circumference * progress, circumference]}
        transform={`rotate(-90 ${center} ${center})`}
      />
    </Svg>
  );
}

type TopicIconProps = {
  topic: Pick<Topic, "icon" | "color">;
  size?: number;
  /** 0–1. Draws a ring around the icon. */
  progress?: number;
};

export function TopicIcon({ topic, size = 44, progress }: TopicIconProps): ReactElement {
  const { solid, tint } = useTopicPalette(topic.color);
  const discSize = progress === undefined ? size : Math.round(size * 0.4) * 2;
  return (
    <View aria-hidden className="items-center justify-center" style={{ width: size, height: size }}>
      {progress !== undefined && <ProgressRing size={size} progress={progress} color={solid} />}
      <View
        className="items-center justify-center rounded-full"
        style={{ width: discSize, height: discSize, backgroundColor: tint }}
      >
        <SvgXml xml={createIconSvg(getTopicIcon(topic.icon), solid, Math.round(size * 0.23) * 2)} />
      </View>
    </View>
  );
}
