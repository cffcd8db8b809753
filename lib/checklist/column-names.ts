/** The words that name a task column, from the most to the least certain. */
const TASK_WORDS_BY_RANK = [
  'task tasks tarea tareas tâche tâches aufgabe aufgaben taak tarefa attività задача 任务 タスク',
  'description desc descripción beschreibung omschrijving descrição descrizione описание 描述',
  'item items check checks checklist checkpoint',
  'activity action step work todo requirement question test inspection',
].map((words) => new Set(words.split(' ')));

const OTHER_WORDS = new Set(
  (
    'area assigned assignee by category comment comments complete completed date details device do done due ' +
    'equipment floor hours id initials list location name no note notes num number of owner performed phase ' +
    'priority qty quantity ref remarks result room section site status tech technician time title to type zone'
  ).split(' '),
);

/** A longer cell is content, whatever its words. */
const MAX_COLUMN_NAME_LENGTH = 40;
const WORD_SEPARATOR = /[\s_\-/#.:()?*]+/;
const LANGUAGE_SUFFIX = /_[a-z]{2}$/;

/** `Task name`, `check_item_en`, `Area` or `#`, but not `Check cable labels`. */
export function isColumnName(cell: string): boolean {
  if (cell === '' || cell.length > MAX_COLUMN_NAME_LENGTH) return false;
  const words = splitWords(cell);
  if (words.length === 0) return cell === '#';
  return words.every(
    (word) => OTHER_WORDS.has(word) || TASK_WORDS_BY_RANK.some((taskWords) => taskWords.has(word)),
  );
}

/** 0 for the most certain name of a task column, and Infinity for a name without a task word. */
export function getTaskNameRank(columnName: string): number {
  const words = splitWords(columnName);
  const rank = TASK_WORDS_BY_RANK.findIndex((taskWords) => words.some((word) => taskWords.has(word)));
  return rank === -1 ? Infinity : rank;
}

function splitWords(cell: string): string[] {
  const separatedText = cell.normalize('NFC').replace(/([a-z])([A-Z])/g, '$1 $2');
  return separatedText.toLowerCase().replace(LANGUAGE_SUFFIX, '').split(WORD_SEPARATOR).filter(Boolean);
}
