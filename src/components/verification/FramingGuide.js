import { View } from 'react-native';

/** The proportions of an ID-1 card and of an A4 page. */
const FRAME_STYLES = {
  identity: { width: '88%', aspectRatio: 85.6 / 54 },
  address: { width: '88%', maxHeight: '90%', aspectRatio: 210 / 297 },
};

const CORNER_CLASS_NAMES = [
  'start-0 top-0 rounded-tl-2xl border-s-4 border-t-4',
  'end-0 top-0 rounded-tr-2xl border-e-4 border-t-4',
  'bottom-0 start-0 rounded-bl-2xl border-b-4 border-s-4',
  'bottom-0 end-0 rounded-br-2xl border-b-4 border-e-4',
];

export function FramingGuide({ kind }) {
  return (
    <View aria-hidden className="pointer-events-none absolute inset-0 items-center justify-center">
      <View style={FRAME_STYLES[kind]}>
        <View className="absolute inset-0 rounded-2xl border border-white opacity-60" />
        {CORNER_CLASS_NAMES.map((className) => (
          <View key={className} className={`absolute h-10 w-10 border-accent ${className}`} />
        ))}
      </View>
    </View>
  );
}
