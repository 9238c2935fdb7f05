import { createContext, use, useEffect, useLayoutEffect, useState, type ReactNode } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { create } from 'zustand';
import { DistanceFromTop } from '@/components/layout/AboveKeyboard';
import { DialogCard, type DialogProps } from './DialogCard';
import { MOST_GROWTH, TextGrowth } from './text-scale';

const AskHere = createContext<((question: DialogProps | undefined) => void) | null>(null);

const useOpenCount = create(() => 0);

/** Follows a value, but not while an overlay is open. It is for a layout whose change would unmount a dialog with its typing. */
export function useHeldUnderOverlay<Value>(value: Value): Value {
  const [held, setHeld] = useState(value);
  const mayFollow = useOpenCount((count) => count === 0 && held !== value);
  if (mayFollow) setHeld(value);
  return held;
}

interface Props {
  label: string;
  onClose: () => void;
  transparent?: boolean;
  children: ReactNode;
}

/** A layer over the whole app, open while it is rendered. A `Question` inside it takes its place until answered. */
export function Overlay({ label, onClose, transparent, children }: Props) {
  const [question, setQuestion] = useState<DialogProps>();
  useEffect(() => {
    useOpenCount.setState((count) => count + 1);
    return () => useOpenCount.setState((count) => count - 1);
  }, []);
  return (
    <Modal
      transparent={transparent}
      statusBarTranslucent
      aria-label={question?.title ?? label}
      onRequestClose={question?.onClose ?? onClose}
    >
      <DistanceFromTop value={0}>
        <TextGrowth value={MOST_GROWTH.content}>
          <View style={question ? styles.hidden : styles.fill}>
            <AskHere value={setQuestion}>{children}</AskHere>
          </View>
          {question && <DialogCard {...question} />}
        </TextGrowth>
      </DistanceFromTop>
    </Modal>
  );
}

/**
 * A dialog whose answer may close the overlay that it is asked in. It shares that overlay's modal, since iOS can freeze
 * when two nested modals close at once.
 */
export function Question(question: DialogProps) {
  const askHere = use(AskHere);
  useLayoutEffect(() => {
    askHere?.(question);
    return () => askHere?.(undefined);
  }, [askHere, question]);
  if (askHere) return null;
  return (
    <Overlay transparent label={question.title} onClose={question.onClose}>
      <DialogCard {...question} />
    </Overlay>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, hidden: { display: 'none' } });
