package postgres

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"hoistline/server/internal/manual"
)

// ListManuals returns the most recently published version of each document for
// driveModel, ordered by title.
func (c *Catalogue) ListManuals(ctx context.Context, driveModel string) ([]manual.Manual, error) {
	latestVersions := c.db.Model(&manualRow{}).
		Select("DISTINCT ON (document_key) manuals.*").
		Joins("JOIN manual_drive_models ON manual_id = manuals.id").
		Where("drive_model = ?", driveModel).
		Order("document_key, publication_order DESC")

	var rows []manualRow
	err := c.db.WithContext(ctx).
		Table("(?) AS latest_versions", latestVersions).
		Order("title, document_key").
		Find(&rows).Error
	if err != nil {
		return nil, fmt.Errorf("list manuals: %w", translateError(err))
	}

	manuals := make([]manual.Manual, len(rows))
	for index, row := range rows {
		manuals[index] = row.toManual()
	}
	return manuals, nil
}

// GetManual returns the manual with id, or manual.ErrNotFound. It also returns
// superseded versions, so that a download in progress can resume.
func (c *Catalogue) GetManual(ctx context.Context, id uuid.UUID) (manual.Manual, error) {
	var row manualRow
	if err := c.db.WithContext(ctx).Take(&row, "id = ?", id).Error; err != nil {
		return manual.Manual{}, fmt.Errorf("get manual %s: %w", id, translateError(err))
	}
	return row.toManual(), nil
}

// ListDriveModels returns the drive models that have a manual, ordered by name.
func (c *Catalogue) ListDriveModels(ctx context.Context) ([]string, error) {
	driveModels := []string{}
	err := c.db.WithContext(ctx).Model(&driveModelRow{}).
		Distinct().Order("drive_model").Pluck("drive_model", &driveModels).Error
	if err != nil {
		return nil, fmt.Errorf("list drive models: %w", translateError(err))
	}
	return driveModels, nil
}

// CheckHealth returns nil if the database answers and has been migrated.
func (c *Catalogue) CheckHealth(ctx context.Context) error {
	if err := c.db.WithContext(ctx).Exec("SELECT FROM manuals LIMIT 1").Error; err != nil {
		return fmt.Errorf("check database: %w", translateError(err))
	}
	return nil
}
