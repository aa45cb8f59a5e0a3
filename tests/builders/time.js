/** The simulated time at the start of every screen test: local noon on TODAY. */
export const NOW = new Date(2027, 2, 9, 12);
export const TODAY = "2027-03-09";
