import { zodResolver } from '@hookform/resolvers/zod';
import {
  changeMedication,
  createMedication,
  type Medication,
  medicationDefaults,
  newMedicationSchema,
  type NewMedication,
  partsOfName,
  readDirections,
  type Recognised,
  routeOf,
} from '@medq/core';
import type { Route } from '@medq/knowledge';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { nameFor } from '@/app/components/medicines/naming';
import { useKnowledge } from '@/data/knowledge';
import { newId } from '@/data/outbox/kind';

export const saysHowOften = (doseText: string) =>
  readDirections(doseText).steps.some(({ frequency, once, asNeeded }) => frequency || once || asNeeded);

/**
 * The form holds only what the user entered. `draft` is the medicine as it would be saved, with the catalog's
 * defaults, or the saved values, in the gaps.
 */
export function useMedicationDraft(profileId: string, saved?: Medication) {
  const knowledge = useKnowledge();
  const { resolver } = knowledge;
  const [id] = useState(() => saved?.id ?? newId());
  const form = useForm({
    resolver: zodResolver(newMedicationSchema),
    defaultValues: { name: saved?.name ?? '' },
  });
  const [entered, setEntered] = useState(() => form.getValues());
  const now = new Date();
  const draft = saved
    ? changeMedication(knowledge, saved, entered, now)
    : createMedication(knowledge, { ...entered, id, profileId }, now);

  function enter(fields: Partial<NewMedication>) {
    for (const name of Object.keys(fields) as (keyof NewMedication)[]) {
      form.setValue(name, fields[name], { shouldDirty: true, shouldValidate: true });
    }
    setEntered((before) => ({ ...before, ...fields }));
  }

  function enterDirections(doseText: string) {
    const isTimedByText = saysHowOften(doseText) || saysHowOften(draft.doseText);
    const { frequencyPerDay } = medicationDefaults(knowledge, { name: draft.name, doseText });
    enter({ doseText, ...(isTimedByText && { frequencyPerDay }) });
  }

  const enterProduct = (found: Recognised) =>
    enter({ name: nameFor(resolver, found), product: found.product, form: found.form, type: found.type });

  /** Takes a row of the search, or else the text as typed. A strength or directions typed with the name are kept. */
  function enterName(typed: string, picked?: Recognised) {
    if (!picked && typed === draft.name) return;
    const line = partsOfName(knowledge.pack, typed);
    const resolution = picked ?? resolver.resolve(typed);
    if (resolution.status === 'recognised') enterProduct(resolution);
    else enter({ name: line.name || typed, product: undefined, form: undefined, type: undefined });

    const strength = (resolution.status === 'recognised' && resolution.strength) || line.strength;
    if (strength) enter({ strength });
    if (line.directions) enterDirections(line.directions);
  }

  const bareName = resolver.resolve(draft.name.replace(/ \([a-z ]+\)$/, ''));
  const usual = bareName.status === 'recognised' ? bareName : undefined;

  function enterRoute(route: Route) {
    if (!usual) return;
    const product = { ...usual.product, route };
    const byRoute = resolver.resolve(nameFor(resolver, { ...usual, product }));
    enter({ strength: draft.strength });
    enterProduct(
      byRoute.status === 'recognised' && byRoute.product.route === route ? byRoute : { ...usual, product },
    );
  }

  /** "1 drop in each eye" settles a route that was only assumed. */
  function typeDirections(doseText: string) {
    enterDirections(doseText);
    const route = routeOf(readDirections(doseText));
    const isAssumed = draft.product?.route === usual?.product.route;
    if (route && route !== routeOf(draft.timing) && isAssumed && usual?.otherRoutes.includes(route))
      enterRoute(route);
  }

  return {
    form,
    entered,
    draft,
    /** The routes that this name can stand for, the assumed one first. */
    routes: usual ? [usual.product.route, ...usual.otherRoutes] : [],
    enter,
    enterName,
    enterRoute,
    enterDirections: typeDirections,
  };
}

export type MedicationDraft = ReturnType<typeof useMedicationDraft>;
