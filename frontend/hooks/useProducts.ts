import { useEffect, useState } from 'react';
import type { Product } from '@/services/billing';
import { billing } from '@/stores/billing';
import { messageOf } from '@/services/api/http';
import { useIsOnline } from './useIsOnline';

interface ProductsState {
  readonly products?: readonly Product[];
  readonly failure?: string;
}

/** What the store sells. It is asked again when the connection comes back. */
export function useProducts(): ProductsState & { retry(): void } {
  const isOnline = useIsOnline();
  const [tries, setTries] = useState(0);
  const [listing, setListing] = useState<ProductsState>({});

  useEffect(() => {
    let isCurrent = true;
    billing.getProducts().then(
      (products) => isCurrent && setListing({ products }),
      (error: unknown) => isCurrent && setListing({ failure: messageOf(error) }),
    );
    return () => void (isCurrent = false);
  }, [isOnline, tries]);

  function retry(): void {
    setListing({});
    setTries(tries + 1);
  }
  return { ...listing, retry };
}
