// Package manual holds the catalogue's domain types and rules.
package manual

import (
	"errors"

	"github.com/google/uuid"
)

// Adapters wrap these errors, and callers test for them with errors.Is.
var (
	ErrInvalid         = errors.New("invalid")
	ErrNotFound        = errors.New("manual not found")
	ErrVersionConflict = errors.New("version is already published with different content")
	ErrUnavailable     = errors.New("database unavailable")
)

// Kind is the category of a document.
type Kind string

// The kinds of document, spelled as in the API.
const (
	KindUserManual Kind = "userManual"
	KindQuickStart Kind = "quickStart"
)

// Metadata describes one version of a document.
type Metadata struct {
	DocumentKey string
	Title       string
	Kind        Kind
	Version     string
}

// Content identifies the bytes of a file.
type Content struct {
	SizeBytes int64
	// SHA256 is in lowercase hexadecimal.
	SHA256 string
}

// Manual is one published version of a document. Its Content never changes.
type Manual struct {
	ID uuid.UUID
	Metadata
	Content
}

// Publication is a request to list a version of a document for drive models.
type Publication struct {
	Metadata
	DriveModels []string
}
