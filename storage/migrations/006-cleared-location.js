// isLocationCleared records Clear, so that saving the draft also removes its photos' positions.
export const clearedLocation = `
  ALTER TABLE draft ADD COLUMN isLocationCleared INTEGER NOT NULL DEFAULT 0;
`;
