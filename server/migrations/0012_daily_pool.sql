-- Practice never shows a question of the daily pool. The rotation copies one to each unscheduled date.
ALTER TABLE challenges
  ADD is_in_daily_pool boolean NOT NULL DEFAULT false,
  ADD CONSTRAINT daily_pool_question_has_no_date CHECK (date IS NULL OR NOT is_in_daily_pool);
