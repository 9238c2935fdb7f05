import { useEffect, useState, type ReactNode } from 'react';
import { firstPaint } from '@/src/services/paint';

/** Holds back what the app's first screen can do without. */
export function AfterFirstPaint({ children }: { children: ReactNode }) {
  const [isPainted, setIsPainted] = useState(false);
  useEffect(() => void firstPaint.then(() => setIsPainted(true)), []);
  return isPainted ? children : null;
}
