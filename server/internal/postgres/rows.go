package postgres

import (
	"github.com/google/uuid"

	"hoistline/server/internal/manual"
)

type manualRow struct {
	ID          uuid.UUID `gorm:"primaryKey;default:gen_random_uuid()"`
	DocumentKey string
	Version     string
	Title       string
	Kind        manual.Kind
	SizeBytes   int64
	SHA256      string `gorm:"column:sha256"`
}

func (manualRow) TableName() string { return "manuals" }

type driveModelRow struct {
	DriveModel string    `gorm:"primaryKey"`
	ManualID   uuid.UUID `gorm:"primaryKey"`
}

func (driveModelRow) TableName() string { return "manual_drive_models" }

func newManualRow(metadata manual.Metadata, content manual.Content) manualRow {
	return manualRow{
		DocumentKey: metadata.DocumentKey,
		Version:     metadata.Version,
		Title:       metadata.Title,
		Kind:        metadata.Kind,
		SizeBytes:   content.SizeBytes,
		SHA256:      content.SHA256,
	}
}

func (r manualRow) toManual() manual.Manual {
	return manual.Manual{
		ID:       r.ID,
		Metadata: manual.Metadata{DocumentKey: r.DocumentKey, Title: r.Title, Kind: r.Kind, Version: r.Version},
		Content:  manual.Content{SizeBytes: r.SizeBytes, SHA256: r.SHA256},
	}
}
