import type { RotaCard } from '@shiftlark/core/rota/types';
import type { ReactElement } from 'react';
import { formatNumber } from '../../format';
import { Tile, Tiles } from '../../kit/Tile';
import { CONCERNS, hasConcern, type Concern } from './rows';
import { CONCERN_LOOKS } from './words';

interface ConcernTilesProps {
  cards: RotaCard[] | undefined;
  chosen: Concern;
  onChoose: (concern: Concern) => void;
}

export function ConcernTiles({ cards, chosen, onChoose }: ConcernTilesProps): ReactElement {
  return (
    <div className="max-lg:text-xs">
      <Tiles>
        {CONCERNS.map((concern) => {
          const look = CONCERN_LOOKS[concern];
          const count = cards?.filter((card) =>
            concern === 'all' ? card.status !== 'cancelled' : hasConcern(card, concern),
          ).length;
          return (
            <Tile
              key={concern}
              {...look}
              label={concern === 'all' && count === 1 ? 'Shift' : look.label}
              value={count === undefined ? '–' : formatNumber(count)}
              selected={concern === chosen}
              onClick={() => onChoose(concern === chosen ? 'all' : concern)}
            />
          );
        })}
      </Tiles>
    </div>
  );
}
