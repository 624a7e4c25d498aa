import {addDays, addWorkingDays} from '../../../functions/domain/dates';
import {getTotalPrice, priceLine} from '../../../functions/domain/pricing';
import {findServiceItem} from '../../../functions/domain/serviceItem';
import {parseQuantity} from './formValues';

const DEFAULT_TURNAROUND_CALENDAR_DAYS = 7;

/** Returns a form line as the lab will receive it. Without an available item, it has no price. */
export function resolveLine(formLine, serviceItems) {
  const line = {...formLine, quantity: parseQuantity(formLine.quantity)};
  const serviceItem = findServiceItem(serviceItems, line);
  if (!serviceItem) {
    return line;
  }
  const {name, restorationType, material} = serviceItem;
  return {...line, ...priceLine(line, serviceItem), itemName: name, restorationType, material};
}

/** Sums the lines that have an available item. */
export function estimateTotalPrice(lines, serviceItems) {
  const orderedLines = lines.filter(line => findServiceItem(serviceItems, line));
  return getTotalPrice(orderedLines.map(line => resolveLine(line, serviceItems)));
}

/** Returns the date at which the longest stated turnaround ends, or null when no item states one. */
export function getTurnaroundDate(lines, {serviceItems, today}) {
  const dayCount = Math.max(0, ...lines.map(line => findServiceItem(serviceItems, line)?.turnaroundDays ?? 0));
  return dayCount > 0 ? addWorkingDays(today, dayCount) : null;
}

/** Returns the picked due date, or else the prefilled one. */
export function getDueDate({dueDate, lines}, references) {
  return dueDate ?? getTurnaroundDate(lines, references) ?? addDays(references.today, DEFAULT_TURNAROUND_CALENDAR_DAYS);
}
