import { router } from 'expo-router';
import { useEffect, useRef } from 'react';
import { useReaderAd } from '../../state/shop/shop-context';
import { useAndroidBack } from '../../ui/use-android-back';

/** Closes the Reader once, after its ad if there is one. Android's back button does the same. */
export function useClose(): () => void {
  const ad = useReaderAd();
  const open = useRef(true);
  useEffect(() => {
    open.current = true;
    return () => void (open.current = false);
  }, []);
  function close() {
    void ad.onClose().then(() => {
      if (open.current) router.back();
      open.current = false;
    });
  }
  useAndroidBack(close);
  return close;
}
