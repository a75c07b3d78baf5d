import type { DoseForm, Ingredient, MedicineType, Presentation, Release, Route } from '@medq/knowledge';

/** A presentation with its defaults filled in. */
export type FullPresentation = Presentation & {
  route: Route;
  release: Release;
  form: DoseForm;
  type: MedicineType;
};

export const USUAL_FORM: Record<Route, DoseForm> = {
  oral: 'tablet',
  sublingual: 'tablet',
  injection: 'injection',
  transdermal: 'patch',
  rectal: 'suppository',
  implant: 'insert',
  inhaled: 'inhaler',
  nasal: 'spray',
  topical: 'cream',
  ophthalmic: 'drops',
  otic: 'drops',
  vaginal: 'insert',
  mouth: 'liquid',
};

export function completed(presentation: Presentation): FullPresentation {
  const route = presentation.route ?? 'oral';
  return {
    ...presentation,
    route,
    release: presentation.release ?? 'immediate',
    form: presentation.form ?? USUAL_FORM[route],
    type: presentation.type ?? 'rx',
  };
}

/** An ingredient's usual presentation, then its variants. Doses and food rules carry over only within a route. */
export function presentationsOf(ingredient: Ingredient): FullPresentation[] {
  const usual = completed(ingredient);
  const { route, type, use, form, food, timeOfDay, maxDaily, weekly } = usual;
  const variants = (ingredient.variants ?? []).map((variant) =>
    (variant.route ?? route) === route
      ? completed({ route, type, use, form, food, timeOfDay, maxDaily, weekly, ...variant })
      : completed({ type, ...variant }),
  );
  return [usual, ...variants];
}

/** The first of the items with the highest score. */
export const bestOf = <Item>(items: readonly Item[], score: (item: Item) => number): Item | undefined =>
  items.reduce<Item | undefined>(
    (best, item) => (!best || score(item) > score(best) ? item : best),
    undefined,
  );
