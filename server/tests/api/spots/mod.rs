mod duplicates;
mod editing;
mod feedback;
mod search;
