import { StyleSheet, Text, View } from 'react-native';
import { useTown } from '../../runtime';

export const SIGN_DP = 60;

/** A road sign looks the same by night, and at any text size. */
const PAINT = { white: '#FFFFFF', black: '#111111', red: '#D3151F', yellow: '#FFD21F' };

/** The countries whose limits stand on a plate, under these words. Elsewhere they are in a ring. */
const PLATE_WORDS: Partial<Record<string, string>> = { US: 'SPEED\nLIMIT', CA: 'MAXIMUM' };
const YELLOW_GROUND = ['FI', 'IS', 'SE'];

export function LimitSign({ limit, isOver }: { limit: number; isOver: boolean }) {
  const country = useTown().countryCode ?? '';
  const words = PLATE_WORDS[country];
  const ground = YELLOW_GROUND.includes(country) ? PAINT.yellow : PAINT.white;
  const ink = { color: isOver ? PAINT.white : PAINT.black };
  return (
    <View
      accessible
      role="img"
      aria-label={`Speed limit ${limit}${isOver ? ', exceeded' : ''}`}
      style={[
        styles.sign,
        words ? styles.plate : styles.ring,
        isOver ? styles.over : { backgroundColor: ground },
      ]}
    >
      {words !== undefined && (
        <Text allowFontScaling={false} style={[styles.words, ink]}>
          {words}
        </Text>
      )}
      <Text allowFontScaling={false} style={[styles.limit, limit >= 100 && styles.narrow, ink]}>
        {limit}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  sign: { height: SIGN_DP, alignItems: 'center', justifyContent: 'center' },
  ring: { width: SIGN_DP, borderRadius: SIGN_DP / 2, borderWidth: 6, borderColor: PAINT.red },
  plate: { width: SIGN_DP, borderRadius: 14, borderWidth: 2, borderColor: PAINT.black },
  over: { backgroundColor: PAINT.red, borderColor: PAINT.red },
  words: { fontSize: 9, lineHeight: 10, fontWeight: '700', textAlign: 'center' },
  limit: { fontSize: 26, lineHeight: 30, fontWeight: '700' },
  narrow: { fontSize: 21, letterSpacing: -0.5 },
});
