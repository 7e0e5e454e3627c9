import { type JourneyStep, type Mover, PHASES } from './content';
import { addToDate, countDaysBetween } from './dates';
import type { JourneyItem, Move } from './journey';
import type { CalendarDate } from './primitives';

/** With no kind of move chosen, the plan holds the steps that this many kinds share. */
const GENERAL_STEP_MOVER_COUNT = 4;
const NEXT_STEP_COUNT = 3;
const LEGAL_DEADLINE_HORIZON_DAYS = 90;
export const URGENT_HORIZON_DAYS = 14;

export interface PlanItem {
  id: string;
  title: string;
  /** `null` for an own item. */
  step: JourneyStep | null;
  isDone: boolean;
  dueDate: CalendarDate | null;
  /** The prerequisites that are in this plan and not done. */
  waitingFor: JourneyStep[];
}

export interface Plan {
  stepItems: PlanItem[];
  ownItems: PlanItem[];
  dismissedItems: PlanItem[];
}

export interface Progress {
  doneCount: number;
  totalCount: number;
  percent: number;
}

function isStepFor(step: JourneyStep, movers: Mover[]): boolean {
  if (movers.length === 0) return step.movers.length >= GENERAL_STEP_MOVER_COUNT;
  return step.movers.some((mover) => movers.includes(mover));
}

/** Sorts by phase and template order, with each step after its prerequisites. A cycle drops no step. */
function sortSteps(steps: JourneyStep[]): JourneyStep[] {
  const unvisited = new Map(steps.map((step) => [step.id, step]));
  const sorted: JourneyStep[] = [];

  function visitStep(id: string): void {
    const step = unvisited.get(id);
    if (!step) return;
    unvisited.delete(id);
    step.waitsFor.forEach(visitStep);
    sorted.push(step);
  }

  [...steps]
    .sort((a, b) => PHASES.indexOf(a.phase) - PHASES.indexOf(b.phase) || a.order - b.order)
    .forEach((step) => visitStep(step.id));
  return sorted;
}

export function listPlanSteps(
  steps: JourneyStep[],
  movers: Mover[],
  extraIds: ReadonlySet<string> = new Set(),
): JourneyStep[] {
  return sortSteps(steps.filter((step) => isStepFor(step, movers) || extraIds.has(step.id)));
}

export function getDueDate({ due }: JourneyStep, move: Move): CalendarDate | null {
  const anchorDate = due && move[due.anchor];
  return anchorDate ? addToDate(anchorDate, due.amount, due.unit) : null;
}

function toOwnItem({ id, title, done, dueDate }: JourneyItem): PlanItem {
  return { id, title, step: null, isDone: done, dueDate, waitingFor: [] };
}

/** `steps` and `items` belong to one country. A ticked step stays when the kind of move changes. */
export function buildPlan(steps: JourneyStep[], move: Move, items: JourneyItem[]): Plan {
  const doneIds = new Set(items.filter((item) => item.done).map((item) => item.id));
  const dismissedIds = new Set(items.filter((item) => item.isDismissed).map((item) => item.id));
  const templateIds = new Set(steps.map((step) => step.id));
  const relevantSteps = listPlanSteps(steps, move.movers, doneIds);
  const activeSteps = relevantSteps.filter((step) => !dismissedIds.has(step.id));
  const openSteps = new Map(
    activeSteps.filter((step) => !doneIds.has(step.id)).map((step) => [step.id, step]),
  );

  function toStepItem(step: JourneyStep): PlanItem {
    return {
      id: step.id,
      title: step.title,
      step,
      isDone: doneIds.has(step.id),
      dueDate: getDueDate(step, move),
      waitingFor: step.waitsFor.flatMap((id) => openSteps.get(id) ?? []),
    };
  }

  return {
    stepItems: activeSteps.map(toStepItem),
    // A tick outlives its template: when editors remove the step, it shows as an own item.
    ownItems: items
      .filter((item) => item.templateId === null || (item.done && !templateIds.has(item.templateId)))
      .filter((item) => !item.isDismissed)
      .sort((a, b) => a.createdAt - b.createdAt)
      .map(toOwnItem),
    dismissedItems: relevantSteps.filter((step) => dismissedIds.has(step.id)).map(toStepItem),
  };
}

/** A link can open a step that is not in the person's plan. Such a step shows as open, with no date. */
export function findStepItem(plan: Plan, step: JourneyStep): PlanItem {
  const item = [...plan.stepItems, ...plan.dismissedItems].find(({ id }) => id === step.id);
  return item ?? { id: step.id, title: step.title, step, isDone: false, dueDate: null, waitingFor: [] };
}

/** Template steps are a preview, and do not count, until the checklist is started. */
export function getProgress(plan: Plan, move: Move): Progress {
  const items = move.isChecklistStarted ? [...plan.stepItems, ...plan.ownItems] : plan.ownItems;
  const doneCount = items.filter((item) => item.isDone).length;
  const percent = items.length === 0 ? 0 : Math.round((doneCount * 100) / items.length);
  return { doneCount, totalCount: items.length, percent };
}

/** Returns the first open items, making room for a coming legal deadline or a dated own item. */
export function getNextItems(plan: Plan, move: Move, today: CalendarDate): PlanItem[] {
  const hasArrived = move.arrival !== null && move.arrival <= today;
  const isPastPhase = (item: PlanItem): boolean => hasArrived && item.step?.phase === 'beforeYouGo';
  const getDaysLeft = (item: PlanItem): number =>
    item.dueDate ? countDaysBetween(today, item.dueDate) : Infinity;

  function hasComingDeadline(item: PlanItem): boolean {
    if (!item.step) return getDaysLeft(item) <= URGENT_HORIZON_DAYS;
    return item.step.due?.legal === true && getDaysLeft(item) <= LEGAL_DEADLINE_HORIZON_DAYS;
  }

  const openItems = [...plan.stepItems, ...plan.ownItems]
    .filter((item) => !item.isDone)
    .sort((a, b) => Number(isPastPhase(a)) - Number(isPastPhase(b)));
  const deadlineItems = openItems.filter(hasComingDeadline).sort((a, b) => getDaysLeft(a) - getDaysLeft(b));
  const selectedItems = [...new Set([...deadlineItems, ...openItems])].slice(0, NEXT_STEP_COUNT);
  const urgentItems = deadlineItems.filter((item) => getDaysLeft(item) <= URGENT_HORIZON_DAYS);
  return [...new Set([...urgentItems, ...openItems])].filter((item) => selectedItems.includes(item));
}
