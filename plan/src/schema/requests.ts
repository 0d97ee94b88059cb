// What each call of the API takes.
import { MAX_REDESIGN_ITEMS, PRODUCT_IDS, type Purchase, type RedesignRequest } from '../api';
import { catalogItem } from '../catalogue';
import { currentPasswordRule, emailRule, passwordRule, promptRule } from './forms';
import { anyText, checked, listOf, oneOf, optional, orElse, recordOf, textLike, typedAs } from './readers';
import { isoTime, mediaUrl, units, uuid, versionNumber } from './values';

const email = typedAs(emailRule);
const newPassword = typedAs(passwordRule);
const currentPassword = typedAs(currentPasswordRule);
const catalogId = checked(anyText, (id) => (catalogItem(id) ? undefined : 'is not in the catalogue'));
const catalogIds = checked(listOf(catalogId), ({ length }) =>
  length > MAX_REDESIGN_ITEMS ? `must hold at most ${MAX_REDESIGN_ITEMS} items` : undefined,
);
const digits = textLike(/^\d{1,13}$/, 'a whole number');

export const registration = recordOf({ email, password: newPassword });
export const signIn = recordOf({ email, password: currentPassword });
export const reset = recordOf({ email });
export const resetCheck = recordOf({ token: anyText });
export const resetConfirmation = recordOf({ token: anyText, password: newPassword });
export const preferences = recordOf({ defaultUnits: units });
export const accountDeletion = recordOf({ password: currentPassword });

export const designPage = recordOf({ cursor: optional(anyText) });
export const designDeletion = recordOf({ version: (text) => Number(digits(text)) });
export const thumbnail = recordOf({ url: mediaUrl, version: versionNumber });

export const receipt = recordOf({ receipt: anyText });
export const testPurchase = recordOf<Purchase>({
  purchaseId: textLike(/^[\w-]{1,64}$/, 'an id'),
  productId: oneOf(PRODUCT_IDS),
  expiresAt: isoTime,
});

export const planImport = recordOf({ imageUrl: mediaUrl });
export const galleryChoice = recordOf({ designId: uuid });
export const redesign = checked(
  recordOf<RedesignRequest>({
    imageUrl: mediaUrl,
    maskUrl: optional(mediaUrl),
    prompt: typedAs(promptRule),
    catalogIds: orElse(catalogIds, []),
    designId: optional(uuid),
  }),
  (request) => (request.prompt || request.catalogIds.length ? undefined : 'must have a prompt or a catalogue item'),
);
