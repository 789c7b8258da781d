package postgres

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"hoistline/server/internal/manual"
)

// Publish adds a version of a document in one transaction. It calls commitFile
// after the entry is accepted and before it becomes visible, so no entry exists
// without its file and a refused version stores no file.
//
// An existing version with the same content keeps its id and its publication
// order, takes the new title and kind, and gains the new drive models. With
// different content, Publish returns manual.ErrVersionConflict.
func (c *Catalogue) Publish(
	ctx context.Context, publication manual.Publication, content manual.Content, commitFile func() error,
) (manual.Manual, error) {
	row := newManualRow(publication.Metadata, content)
	err := c.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := upsertManual(tx, &row); err != nil {
			return err
		}
		if err := addDriveModels(tx, row.ID, publication.DriveModels); err != nil {
			return err
		}
		return commitFile()
	})
	if err != nil {
		return manual.Manual{}, fmt.Errorf("publish %s version %q: %w", row.DocumentKey, row.Version, translateError(err))
	}
	return row.toManual(), nil
}

// Unpublish removes a version of a document for all its drive models, or
// returns manual.ErrNotFound.
func (c *Catalogue) Unpublish(ctx context.Context, documentKey, version string) error {
	result := c.db.WithContext(ctx).Delete(&manualRow{}, "document_key = ? AND version = ?", documentKey, version)
	err := translateError(result.Error)
	if err == nil && result.RowsAffected == 0 {
		err = manual.ErrNotFound
	}
	if err != nil {
		return fmt.Errorf("unpublish %s version %q: %w", documentKey, version, err)
	}
	return nil
}

// upsertManual sets row.ID. It compares the content in the same statement, so
// concurrent publishes of one version cannot both pass the comparison.
func upsertManual(tx *gorm.DB, row *manualRow) error {
	result := tx.Clauses(clause.OnConflict{
		Columns:   []clause.Column{{Name: "document_key"}, {Name: "version"}},
		DoUpdates: clause.AssignmentColumns([]string{"title", "kind"}),
		Where:     clause.Where{Exprs: []clause.Expression{gorm.Expr("manuals.sha256 = excluded.sha256")}},
	}).Create(row)
	if result.Error == nil && result.RowsAffected == 0 {
		return manual.ErrVersionConflict
	}
	return result.Error
}

func addDriveModels(tx *gorm.DB, manualID uuid.UUID, driveModels []string) error {
	rows := make([]driveModelRow, len(driveModels))
	for index, driveModel := range driveModels {
		rows[index] = driveModelRow{DriveModel: driveModel, ManualID: manualID}
	}
	return tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&rows).Error
}
