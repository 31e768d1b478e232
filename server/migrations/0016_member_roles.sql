ALTER TABLE members
  DROP CONSTRAINT members_role_check,
  ADD CHECK (role IN ('owner', 'manager', 'staff', 'auditor', 'accountant'));
