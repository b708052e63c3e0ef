import { memo } from 'react';

import { Chip, ChipRow } from '../common/Chip';

/** Takes the result of useSelectedPortfolio. */
export const PortfolioChips = memo(function PortfolioChips({
  portfolios,
  portfolio,
  selectPortfolio,
}) {
  return (
    <ChipRow>
      {portfolios.map(({ id, name }) => (
        <Chip
          key={id}
          label={name}
          selected={id === portfolio.id}
          onPress={() => selectPortfolio(id)}
        />
      ))}
    </ChipRow>
  );
});
