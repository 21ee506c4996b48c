import {unitPrice} from './presentation.js';
import {strengthKey} from './presentation/strength.js';
import {FORMS} from './presentation/vocabulary.js';
import {fold} from './text.js';

// A brand's suffix may be the only sign of its release type: the list writes
// GLIFAGE XR as "1 G COM".
const RELEASE_IN_NAME =
  /\b(xr|sr|sro|cr|er|xl|la|lp|ap|mr|od|cd|bd|dr|di|ec|hbs|odt|zok|uno|oros|retard|chrono|repetabs|sprinkle)\b/;
const NO_INGREDIENT = /sem substancia|^associac|^n[ac]?\/?[ai]?$|^\W*$/;

export const ingredientsOf = (text) =>
  fold(text)
    .split(/[;+]|, /)
    .map((one) => one.trim())
    .filter(Boolean);

// Each ingredient with its strength, or null if they can't be paired.
const composition = ({name, activeIngredient}, {strengths}) => {
  const ingredients = ingredientsOf(activeIngredient).sort();
  const named = ingredientsOf(name);
  if (strengths.length === 1) {
    // "AMOXICILINA; AMOXICILINA TRIIDRATADA" is one substance and its salt.
    const oneSubstance = ingredients.some((base) =>
      ingredients.every((one) => one.includes(base)),
    );
    return oneSubstance && named.length === 1
      ? [ingredients, strengthKey(strengths[0])]
      : null;
  }
  // The list sorts ingredients but not their strengths. Only a generic's name
  // says which amount is whose.
  const nameListsThem =
    named.length === strengths.length &&
    [...named].sort().join() === ingredients.join();
  return nameListsThem
    ? named.map((one, at) => [one, strengthKey(strengths[at])]).sort()
    : null;
};

// Equal for products with the same ingredients, strength, form and release
// type; null when any of them is in doubt. `reading` is from readPresentation.
export const equivalenceKey = (medicine, reading) => {
  if (!reading || !FORMS[reading.form].comparable) {
    return null;
  }
  const {form, release, unit, drops, strengths} = reading;
  const inDoubt =
    NO_INGREDIENT.test(fold(medicine.activeIngredient)) ||
    (!release && RELEASE_IN_NAME.test(fold(medicine.name))) ||
    // A syrup of "100 mg" does not say in how much.
    (strengths[0].unit !== '%' && strengths[0].perUnit !== unit);
  const contents = !inDoubt && composition(medicine, reading);
  return contents
    ? JSON.stringify([contents, form, release, unit, drops])
    : null;
};

// Of products that share the medicine's key, those that cost less for each
// unit, cheapest first.
export const cheaperThan = (medicine, equivalents) => {
  const limit = unitPrice(medicine)?.cents;
  return equivalents
    .map((one) => ({one, cents: unitPrice(one)?.cents}))
    .filter(({cents}) => cents < limit)
    .sort((a, b) => a.cents - b.cents)
    .map(({one}) => one);
};
