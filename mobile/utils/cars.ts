export const carName = ({ make, model }: { make: string, model: string }): string => `${make} ${model}`
