import { keepPreviousData } from '@tanstack/react-query';
import { useState } from 'react';
import { isSiteCorrection, SITE_CONFIRMED } from '../../models/cards/draft';
import {
  addQuickLibraryPhotos,
  findCurrentCard,
  takeQuickPhoto,
} from '../../services/cards/quickCapture';
import { getSiteDefaults } from '../../services/cards/siteDefaults';
import { confirmCardSite, getStoredCards, sortCardIds } from '../../storage/cards';
import { useSettingsForm } from '../settings/useSettings';
import { useAction } from '../ui/useAction';
import { useDataQuery } from '../ui/useDataQuery';
import { useOpenCardEditor } from './useCards';

/**
 * Returns the state and actions of the quick camera. `lastCard` is the card of the latest photo, or
 * null, and `isCardOpen` is whether the next photo is appended to it. `site` is undefined while it
 * loads.
 */
export function useQuickCapture(storedSettings) {
  const openCardEditor = useOpenCardEditor();
  const { settings, changeSettings, errorMessage } = useSettingsForm(storedSettings);
  const { isOneCardPerPhoto } = settings;
  const [cardIds, setCardIds] = useState([]);
  const [isCardOpen, setIsCardOpen] = useState(false);
  // The user's choice for the next card. Once a card has it, getSiteDefaults returns it.
  const [chosenSite, setChosenSite] = useState(null);
  const lastCardId = cardIds.at(-1) ?? null;

  const { data } = useDataQuery(
    ['quickCapture', lastCardId],
    async (runtime) => {
      const [lastCard = null] = await getStoredCards(runtime.database, cardIds.slice(-1));
      // Add note can delete a card.
      const cardCount = (await sortCardIds(runtime.database, cardIds)).length;
      return { lastCard, cardCount, defaultSite: await getSiteDefaults(runtime, new Date()) };
    },
    { placeholderData: keepPreviousData, gcTime: 0 },
  );
  const site = chosenSite ?? data?.defaultSite;

  async function findOpenCard(runtime) {
    return isCardOpen ? findCurrentCard(runtime, lastCardId) : null;
  }

  // The query can be one photo behind, so an action reads the defaults itself.
  async function getTarget(runtime, card) {
    return {
      cardId: card?.id ?? null,
      site: chosenSite ?? (await getSiteDefaults(runtime, new Date())),
    };
  }

  function recordCardId(cardId) {
    setCardIds((ids) => (ids.includes(cardId) ? ids : [...ids, cardId]));
    setIsCardOpen(!isOneCardPerPhoto);
    setChosenSite(null);
  }

  const [takePhoto, isTakingPhoto] = useAction(async (runtime, viewfinder) => {
    const card = await findOpenCard(runtime);
    // A new photo must not join a card that has the time and position of an earlier one.
    const target = await getTarget(runtime, card?.enteredAt ? null : card);
    recordCardId(await takeQuickPhoto(runtime, viewfinder, target));
  });

  const [pickPhotos, isPickingPhotos] = useAction(async (runtime) => {
    const options = { isOneCardPerPhoto, onStored: recordCardId };
    const target = await getTarget(runtime, await findOpenCard(runtime));
    await addQuickLibraryPhotos(runtime, target, options);
  });

  const [changeSite] = useAction(async (runtime, groupIds) => {
    const nextSite = { ...site, ...groupIds, ...SITE_CONFIRMED };
    const card = await findOpenCard(runtime);
    if (card && isSiteCorrection(card, { site, nextSite }, settings.inheritRadiusM)) {
      await confirmCardSite(runtime.database, card.id, nextSite, runtime.deviceId);
    } else {
      setIsCardOpen(false);
      setChosenSite(nextSite);
    }
  });

  const closeCard = () => setIsCardOpen(false);

  function addNote() {
    closeCard();
    openCardEditor(lastCardId, { mode: 'note' });
  }

  function changeOneCardPerPhoto(isEnabled) {
    closeCard();
    changeSettings({ isOneCardPerPhoto: isEnabled });
  }

  return {
    site,
    lastCard: data?.lastCard ?? null,
    cardCount: data?.cardCount,
    isCardOpen,
    isOneCardPerPhoto,
    isTakingPhoto,
    isBusy: isTakingPhoto || isPickingPhotos,
    errorMessage,
    takePhoto,
    pickPhotos,
    changeSite,
    closeCard,
    addNote,
    changeOneCardPerPhoto,
  };
}
