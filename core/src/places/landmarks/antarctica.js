export const ANTARCTICA = {
  AQ: [
    ['Port Lockroy', -64.8253, -63.4944, 3],
    ['Lemaire Channel', -65.08, -63.95, 8],
    ['Deception Island', -62.96, -60.64, 9],
  ],
};
