import type { Units } from '../model';
import type { Storey } from '../storeys';
import { formatSmallLength } from '../units';
import type { CarryAnswer } from './carry';
import type { Entrance } from './entrance';
import { placeOfGap } from './wording';

export interface CarryWords {
  readonly verdict: string;
  readonly detail: string;
}

const NOT_TILTED = 'Tilting was not tried.';

function detailOf(storey: Storey, answer: CarryAnswer, units: Units): string {
  if (answer.verdict === 'undecided') return 'The search was cut short.';
  if (answer.verdict === 'noWay')
    return `However it is held, no door lets it through or it has no room to stand. ${NOT_TILTED}`;
  const { name, widthMm } = answer.stance;
  if (answer.verdict === 'sticks') return `Carried ${name}, it sticks where shown. ${NOT_TILTED}`;
  const { pinch } = answer;
  const gap = `${formatSmallLength(pinch.lengthMm, units)} ${placeOfGap(storey, pinch)}`;
  if (answer.verdict === 'tooWide') {
    const needed = formatSmallLength(widthMm, units);
    // Rounded, the two can read the same.
    const isClose = needed === formatSmallLength(pinch.lengthMm, units);
    return `Carried ${name} it needs ${isClose ? 'just over ' : ''}${needed}, and there is ${gap}. ${NOT_TILTED}`;
  }
  const spare = formatSmallLength(pinch.lengthMm - widthMm, units);
  return `Carry it ${name}. ${answer.tightTurn ? `The tightest place is the turn shown. The narrowest is ${gap}.` : `The tightest place is ${gap}, with ${spare} to spare.`}`;
}

export function carryWordsOf(storey: Storey, entrance: Entrance, answer: CarryAnswer, units: Units): CarryWords {
  const verdict =
    answer.verdict === 'fits' ? 'It gets in' : answer.verdict === 'undecided' ? 'Not decided' : 'No way found';
  const stairs = entrance.kind === 'stairs' ? ' The stairs were not checked: it starts from their end.' : '';
  return { verdict, detail: detailOf(storey, answer, units) + stairs };
}
