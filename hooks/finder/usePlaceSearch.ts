import { useState } from 'react';
import { Keyboard } from 'react-native';

import { geocodeQuery, suggestPlaces, type GeocodeResult } from '@/lib/geocoder';
import { clearOrigin, setSearchedPlace, useSearchStore } from '@/store/search';

import { useAndroidBack } from '../useAndroidBack';

type Draft = { text: string; places: GeocodeResult[]; submitError: 'not_found' | 'ambiguous' | null };

export type PlaceSearch = Draft & {
  /** True from focus until a place is chosen or the search is cancelled, whether or not the keyboard is open. */
  isEditing: boolean;
  startEditing: () => void;
  stopEditing: () => void;
  changeText: (text: string) => void;
  submitQuery: () => void;
  selectPlace: (place: GeocodeResult) => void;
  clearSearch: () => void;
};

export function usePlaceSearch(): PlaceSearch {
  const origin = useSearchStore((state) => state.origin);
  const [draft, setDraft] = useState<Draft | null>(null);
  const isEditing = draft !== null;

  function changeText(text: string): void {
    setDraft({ text, places: text.trim() === '' ? [] : suggestPlaces(text), submitError: null });
  }

  function startEditing(): void {
    if (!isEditing) changeText(origin?.source === 'search' ? origin.label : '');
  }

  function stopEditing(): void {
    setDraft(null);
    Keyboard.dismiss();
  }

  function selectPlace(place: GeocodeResult): void {
    stopEditing();
    void setSearchedPlace(place);
  }

  function submitQuery(): void {
    if (!draft || draft.text.trim() === '') return stopEditing();

    const places = geocodeQuery(draft.text);
    if (places.length > 1) setDraft({ ...draft, places, submitError: 'ambiguous' });
    else if (places[0]) selectPlace(places[0]);
    else setDraft({ ...draft, submitError: 'not_found' });
  }

  function clearSearch(): void {
    if (isEditing) changeText('');
    void clearOrigin();
  }

  useAndroidBack(isEditing, stopEditing);

  const content = draft ?? { text: origin?.label ?? '', places: [], submitError: null };
  return { ...content, isEditing, startEditing, stopEditing, changeText, submitQuery, selectPlace, clearSearch };
}
