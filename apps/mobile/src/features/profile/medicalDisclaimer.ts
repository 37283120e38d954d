export const MEDICAL_DISCLAIMER =
  'Platesift gives information only. It does not diagnose anything or replace medical advice. It can misread a label or a meal, so always check the packaging, and ask staff when you eat out.';
